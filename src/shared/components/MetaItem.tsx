import type { LucideIconData } from '@lucide/icons';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useLineCount } from '@/theme/ThemeProvider';
import { sizes } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

type MetaItemProps = { label: string; icon?: LucideIconData; tone?: Tone; color?: string };

/** One fact on the meta line of a `ListRow`. */
export function MetaItem({ label, icon, tone = 'secondary', color }: MetaItemProps) {
  const styles = useStyles();
  const lineCount = useLineCount(1);
  return (
    <View style={styles.item}>
      {icon && <Icon icon={icon} tone={tone} color={color} size={sizes.iconSmall} />}
      <Text
        variant="detail"
        tone={tone}
        color={color}
        numberOfLines={lineCount}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
