import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { useFocusReturn } from './useFocusReturn';
import { useBrowserBackHandler } from '../../browserNavigation';

// During a dismissal, iOS cannot present a view controller and Android cannot show the keyboard.
const DISMISSAL_DELAY_MS = Platform.OS === 'web' ? 0 : 80;

const WEB_DIALOG_ROLE: object = { accessibilityRole: 'dialog' };

/** Defers `action` until an overlay that was just unmounted has left the screen. */
export function runAfterDismissal(action: () => void): void {
  setTimeout(action, DISMISSAL_DELAY_MS);
}

type OverlayProps = {
  /** The accessible name. */
  label: string;
  /** Called for Escape, and for the back button of Android or the browser. */
  onRequestClose: () => void;
  children: ReactNode;
};

/** A modal layer that holds the keyboard focus for as long as it is mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  useFocusReturn();
  useBrowserBackHandler(true, () => onRequestClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // A covered modal loses its `role` on the web but keeps `aria-modal`, which is invalid.
      {...(Platform.OS === 'web' && WEB_DIALOG_ROLE)}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
