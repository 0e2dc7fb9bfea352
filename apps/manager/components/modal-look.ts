import type { ModalProps } from 'react-native';

/** What sheets and dialogs share. Unless told otherwise, an iPhone turns upright to show a modal. */
export const MODAL_LOOK: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  animationType: 'fade',
  supportedOrientations: ['portrait', 'landscape'],
};
