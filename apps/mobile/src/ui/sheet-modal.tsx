import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { FirstFrameProvider } from './first-frame';

export interface SheetHostProps {
  /** Read by screen readers. */
  label: string;
  /** Called by Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

export function SheetModal({
  label,
  onClose,
  children,
  ...modalProps
}: SheetHostProps & Pick<ModalProps, 'onShow' | 'aria-hidden'>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      {...modalProps}
    >
      <FirstFrameProvider>{children}</FirstFrameProvider>
    </Modal>
  );
}
