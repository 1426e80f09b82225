import { useState } from 'react';
import { View } from 'react-native';

/** What the baker has allowed. A test scans by firing `barcodeScanned` on the view. */
export const camera = { allowed: true };

beforeEach(() => void (camera.allowed = true));

export function useCameraPermissions() {
  const [permission, setPermission] = useState({ granted: camera.allowed });
  const check = async () => setPermission({ granted: camera.allowed });
  return [permission, check, check];
}

export const CameraView = (props) => <View testID="camera" {...props} />;
