import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import type { FullPhotoProps } from './FullPhoto';

export function FullPhoto({ uri, label, ground, header, onClose }: FullPhotoProps): ReactElement {
  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        contentFit="contain"
        style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
      />
      {header}
    </Modal>
  );
}
