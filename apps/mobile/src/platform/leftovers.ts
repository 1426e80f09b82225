import { Directory, Paths } from 'expo-file-system';

const SHARING = 'Sharing';
// Where the picker leaves each original, with the place it was taken, the manipulator each smaller copy, and
// printing each PDF. The rest of the cache holds the fonts in use.
const LIBRARY_FOLDERS = ['ImagePicker', 'ImageManipulator', 'Print'];

/** A shared file has to stay, because the other app may read it after the share sheet has closed. */
export function sharingFolder(): Directory {
  return new Directory(Paths.cache, SHARING);
}

/** Copies of photos and papers, which the system would clear only when the phone runs out of room. */
export function deleteLeftovers(): void {
  for (const name of [SHARING, ...LIBRARY_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
