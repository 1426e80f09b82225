import { File, Paths } from 'expo-file-system';

// Kept beside the databases, whose number series it stands for. The keychain would outlive them in a reinstall.
const file = new File(Paths.document, 'device-id');

export function readDeviceId(): string | null {
  return file.exists ? file.textSync() : null;
}

export function keepDeviceId(id: string): void {
  file.create({ overwrite: true });
  file.write(id);
}
