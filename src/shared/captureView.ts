import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Renders `view` to a PNG at the screen's pixel density and returns its URI. */
export function captureView(view: View): Promise<string> {
  return captureRef(view, { format: 'png' });
}
