import type { ReactNode } from 'react';
import { Modal } from 'react-native';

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
  onShow,
  children,
}: SheetHostProps & { onShow?: () => void }): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      onShow={onShow}
    >
      {children}
    </Modal>
  );
}
