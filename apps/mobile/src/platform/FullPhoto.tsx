import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';

export interface FullPhotoProps {
  uri: string;
  label: string;
  ground: string;
  /** Lies over the photo, and holds the way out. */
  header: ReactElement;
  onClose: () => void;
}

export function FullPhoto({ uri, ground, header, onClose }: FullPhotoProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={[{ uri }]}
      imageIndex={0}
      backgroundColor={ground}
      HeaderComponent={() => header}
      onRequestClose={onClose}
    />
  );
}
