import Copy from '@lucide/icons/icons/copy';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useCopyText } from '@/shared/useCopyText';
import { createStyles } from '@/theme/createStyles';
import { getExcerpt } from '@domain/diary/body';
import type { VersionChoice } from '@domain/diary/edits';

type OtherVersionCardProps = { version: string; onChoose: (choice: VersionChoice) => void };

export function OtherVersionCard({ version, onChoose }: OtherVersionCardProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = getExcerpt(version);
  const isCollapsed = !isExpanded && excerpt.endsWith('…');

  return (
    <Card role="group" aria-label="Other version" isHighlighted style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="capitals" tone="accent" headingLevel={2}>
            Other version
          </Text>
          <Text variant="detail" tone="secondary">
            Written on another device, or more than the entry could hold.
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon={Copy}
          label="Copy this version"
          onPress={() => copyText(version)}
        />
      </View>
      <Text variant="quote" selectable style={styles.quote}>
        {isCollapsed ? excerpt : version}
      </Text>
      {isCollapsed && (
        <TextButton size="small" label="Read all" onPress={() => setIsExpanded(true)} />
      )}
      <ChipRow layout="wrap">
        <Chip label="Append" onPress={() => onChoose('append')} />
        <Chip label="Keep instead" onPress={() => onChoose('keep')} />
        <Chip label="Discard" onPress={() => onChoose('discard')} />
      </ChipRow>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.ms },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  heading: { flex: 1, gap: spacing.xs },
  quote: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.ms,
    borderLeftWidth: 2,
    borderLeftColor: colors.diary,
  },
}));
