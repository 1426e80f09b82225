// The library ships source that fails a strict type check, so this declares the part that the app uses.
import type { ReactElement } from 'react';

export interface ToastContent {
  type: 'success' | 'error';
  text1: string;
  props?: { undo?: () => void };
}

export const Toast: {
  show: (options: ToastContent & { visibilityTime: number; position: 'top' | 'bottom' }) => void;
  hide: () => void;
};

export default function ToastProvider(props: {
  config: Record<ToastContent['type'], (content: ToastContent) => ReactElement>;
  topOffset: number;
  bottomOffset: number;
  useModal: boolean;
  showProgressBar: boolean;
}): ReactElement;
