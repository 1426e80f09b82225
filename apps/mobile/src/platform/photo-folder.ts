import { Directory, File, Paths } from 'expo-file-system';
import { announcePhoto, type PhotoShelf } from './photo-shelf';

function directoryOf(accountId: string): Directory {
  return new Directory(Paths.document, 'photos', accountId);
}

export function photoFolder(accountId: string): PhotoShelf {
  const directory = directoryOf(accountId);
  // Image views and the server go by a photo's bytes, so one ending serves every format.
  const fileOf = (key: string): File => new File(directory, `${key}.webp`);
  const find = (key: string): File | undefined => (fileOf(key).exists ? fileOf(key) : undefined);
  return {
    // Expo's fetch sends a `File` in a form by its `name` and `bytes()`. A phone cannot make a Blob of bytes.
    read: (key) => Promise.resolve(find(key)),
    uriOf: (key) => Promise.resolve(find(key)?.uri),
    write: async (key, bytes) => {
      directory.create({ intermediates: true, idempotent: true });
      const partial = new File(directory, `${key}.partial`);
      partial.write(bytes);
      await partial.move(fileOf(key), { overwrite: true });
      announcePhoto(key);
    },
  };
}

export function deletePhotoFolder(accountId: string): Promise<void> {
  const directory = directoryOf(accountId);
  if (directory.exists) directory.delete();
  return Promise.resolve();
}
