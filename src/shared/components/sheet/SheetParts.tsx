import {
  BottomSheetFooter,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from '@lucide/icons/icons/x';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarScope } from '@/theme/BarScope';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { useIsKeyboardVisible } from '../keyboard/useIsKeyboardVisible';
import { Text } from '../Text';
import { SheetContext } from './SheetContext';

// BottomSheet takes these parts as component types, so their content arrives through context.

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHeader() {
  const styles = useStyles();
  const sheet = use(SheetContext);
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.titleRow}>
        <BarScope>
          <Text variant="title" headingLevel={2} numberOfLines={2} style={styles.title}>
            {sheet?.title}
          </Text>
        </BarScope>
        <IconButton icon={X} label="Close" onPress={sheet?.requestClose} />
      </View>
    </View>
  );
}

export function SheetFooter(props: BottomSheetFooterProps) {
  const styles = useStyles();
  const sheet = use(SheetContext);
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={({ nativeEvent }) => sheet?.setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      >
        <BarScope>{sheet?.footer}</BarScope>
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.cardBorder}`,
    pointerEvents: 'none',
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  grabber: {
    width: sizes.touchTarget,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.card,
  },
}));
