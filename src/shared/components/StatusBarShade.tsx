import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, darkColors } from '@/theme/colors';

/** Keeps the status bar legible over night art, and over the content that scrolls under it. */
export function StatusBarShade() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.shade, { height: insets.top }]}>
      {isFocused && insets.top > 0 && <StatusBar style="light" />}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: applyOpacity(darkColors.page, 0.6),
  },
});
