import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader to `option` when its list opens. */
export function enterOptionList(option: View, _label: string): void {
  AccessibilityInfo.sendAccessibilityEvent(option, 'focus');
}
