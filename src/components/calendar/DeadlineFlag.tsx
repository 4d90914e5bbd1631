import Flag from '@lucide/icons/icons/flag';

import { Icon } from '@/shared/components/Icon';
import { useTheme } from '@/theme/ThemeProvider';

const FLAG_SIZE = 11;

export function DeadlineFlag() {
  const { visionColors } = useTheme();
  return <Icon icon={Flag} size={FLAG_SIZE} color={visionColors.violet} strokeWidth={2.5} />;
}
