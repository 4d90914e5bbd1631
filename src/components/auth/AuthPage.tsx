import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scene } from '@/shared/art/Scene';
import { useIsKeyboardVisible } from '@/shared/components/keyboard/useIsKeyboardVisible';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

/** The height that the heading and a two-field form need below the picture. */
const FORM_HEIGHT = 510;
const MIN_PICTURE_HEIGHT = 120;
const MAX_PICTURE_HEIGHT = 340;

type AuthPageProps = {
  title: string;
  heading: string;
  subtitle: string;
  /** Uses the smallest picture, for content that is taller than a two-field form. */
  isCompact?: boolean;
  children: ReactNode;
};

export function AuthPage({ title, heading, subtitle, isCompact = false, children }: AuthPageProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const availableHeight = useIsKeyboardVisible()
    ? 0
    : windowHeight - insets.top - insets.bottom - FORM_HEIGHT;
  const height = isCompact
    ? MIN_PICTURE_HEIGHT
    : Math.max(MIN_PICTURE_HEIGHT, Math.min(availableHeight, MAX_PICTURE_HEIGHT));

  return (
    <Screen
      title={title}
      contentStyle={styles.content}
      hero={
        <Scene
          seed="waylight"
          kind="summit"
          variant="hero"
          color="gold"
          progress={1}
          fadeColor={scheme === 'dark' ? colors.page : undefined}
          topInset={insets.top}
          style={[styles.picture, { height: height + insets.top }]}
        />
      }
    >
      <View style={styles.heading}>
        <Text variant="hero" align="center" headingLevel={1}>
          {heading}
        </Text>
        <Text variant="subtitle" tone="accent" align="center">
          {subtitle}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  picture: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  content: { maxWidth: sizes.dialogMaxWidth, gap: spacing.md, paddingHorizontal: spacing.lg },
  heading: { marginTop: spacing.md, marginBottom: spacing.sm },
}));
