import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { MaxFontScaleContext } from '@/theme/BarScope';

import { useFocusReturn } from './useFocusReturn';
import { useBrowserBackHandler } from '../../browserNavigation';
import { useDoubleTapGuard } from '../../doubleTap/DoubleTapGuard';

const WEB_DIALOG_ROLE: object = { accessibilityRole: 'dialog' };

type OverlayProps = {
  /** The accessible name. */
  label: string;
  isVisible: boolean;
  /** Called for Escape, and for the back button of Android or the browser. */
  onRequestClose: () => void;
  /** Called once the hidden overlay has left the screen. Until then iOS cannot present another. */
  onDismiss: () => void;
  children: ReactNode;
};

/** A modal layer that holds the keyboard focus for as long as it is mounted. */
export function Overlay({ label, isVisible, onRequestClose, onDismiss, children }: OverlayProps) {
  useFocusReturn();
  useDoubleTapGuard(isVisible ? 'visible' : 'hidden');
  useBrowserBackHandler(isVisible, () => onRequestClose());
  const notifyDismissed = useEffectEvent(onDismiss);

  // Android's modal has no dismiss event. It leaves the screen in the commit that hides it.
  useEffect(() => {
    if (!isVisible && Platform.OS === 'android') notifyDismissed();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // A covered modal loses its `role` on the web but keeps `aria-modal`, which is invalid.
      {...(Platform.OS === 'web' && WEB_DIALOG_ROLE)}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      {/* An overlay that a bar opens is not part of that bar. */}
      <MaxFontScaleContext value={null}>{children}</MaxFontScaleContext>
    </Modal>
  );
}
