import type { LucideIconData } from '@lucide/icons';

import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { sizes } from '@/theme/tokens';

import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { Text } from './Text';

type EmptyPromptProps = {
  icon: LucideIconData;
  title: string;
  message?: string;
  tone?: Tone;
  onPress?: () => void;
};

/** The one-row empty state of a section. Pressing it adds the first item. */
export function EmptyPrompt({ icon, title, message, tone, onPress }: EmptyPromptProps) {
  const styles = useStyles();
  return (
    <ListRow
      title={title}
      // `ListRow` would truncate a string, and no other screen shows the rest.
      meta={
        message && (
          <Text variant="detail" tone="secondary">
            {message}
          </Text>
        )
      }
      picture={<IconCircle icon={icon} tone={tone} size={sizes.chip} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
      style={styles.prompt}
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  prompt: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
