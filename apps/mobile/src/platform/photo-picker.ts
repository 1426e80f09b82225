import { PHOTO_LIMITS } from '@baker/domain';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shrinkPhoto } from './photo-shrinking';

export type PhotoSource = 'camera' | 'library';
export type PhotoFault = 'denied' | 'no-camera' | 'unreadable';

/** A photo within `PHOTO_LIMITS`, or why there is none. The system's library picker needs no permission. */
export async function pickPhoto(
  source: PhotoSource,
): Promise<Uint8Array<ArrayBuffer> | PhotoFault | 'cancelled'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const picked = await launch({ mediaTypes: 'images' }).catch(() => undefined);
  if (!picked) return source === 'camera' ? 'no-camera' : 'unreadable';
  const uri = picked.assets?.[0]?.uri;
  if (uri === undefined) return 'cancelled';
  return shrinkPhoto(uri, PHOTO_LIMITS).then(
    ({ base64 }) => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0)),
    () => 'unreadable' as const,
  );
}
