import { router } from 'expo-router';

import { selectListLength } from '@/db/selectors/info';
import type { ListedTable } from '@/db/selectors/search';
import { useAppSelector } from '@/hooks/store';
import { Badge } from '@/shared/components/Badge';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { formatNumber } from '@/shared/format';
import { useTheme } from '@/theme/ThemeProvider';

import { LIST_DESCRIPTORS } from './listDescriptors';

type InfoRowProps = { table: ListedTable };

export function InfoRow({ table }: InfoRowProps) {
  const { visionColors } = useTheme();
  const count = useAppSelector((state) => selectListLength(state, table));
  const { label, description, icon, color, href } = LIST_DESCRIPTORS[table];
  return (
    <ListRow
      aria-label={`${label} ${formatNumber(count)}`}
      title={label}
      meta={description}
      picture={<IconCircle icon={icon} color={visionColors[color]} />}
      suffix={<Badge label={formatNumber(count)} tone={count > 0 ? 'accent' : 'secondary'} />}
      hasChevron
      onPress={() => router.push(href)}
    />
  );
}
