import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BannerBar, type BannerBarProps } from './BannerBar';

type BannerLayoutProps = { banner: BannerBarProps | undefined; children: ReactNode };

/** Shows `banner` above `children`, and takes over their top inset meanwhile. */
export function BannerLayout({ banner, children }: BannerLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      {banner && <BannerBar {...banner} />}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
