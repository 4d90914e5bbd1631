import Circle from '@lucide/icons/icons/circle';
import EyeOff from '@lucide/icons/icons/eye-off';

import { Chip } from '@/shared/components/Chip';
import { ChipRow, type ChipRowProps } from '@/shared/components/ChipRow';
import { Icon } from '@/shared/components/Icon';
import { useTheme } from '@/theme/ThemeProvider';
import { CALENDAR_LAYERS, type CalendarLayer } from '@domain/calendar/dayContents';

import { DeadlineFlag } from './DeadlineFlag';
import { Dot } from './Dot';

const LAYER_LABELS: Record<CalendarLayer, string> = {
  event: 'Events',
  todo: 'To-dos',
  diary: 'Diary',
  routine: 'Routines',
  deadline: 'Deadlines',
};

const SYMBOL_SIZE = 12;

type LayerSymbolProps = { layer: CalendarLayer; isHidden: boolean };

function LayerSymbol({ layer, isHidden }: LayerSymbolProps) {
  if (isHidden) return <Icon icon={EyeOff} size={SYMBOL_SIZE} tone="muted" />;
  if (layer === 'routine') return <Icon icon={Circle} size={SYMBOL_SIZE} strokeWidth={3} />;
  return layer === 'deadline' ? <DeadlineFlag /> : <Dot kind={layer} />;
}

type LayerLegendProps = Pick<ChipRowProps, 'layout'> & {
  hiddenLayers: readonly CalendarLayer[];
  onChange: (hiddenLayers: CalendarLayer[]) => void;
};

export function LayerLegend({ hiddenLayers, layout, onChange }: LayerLegendProps) {
  const { colors, spacing } = useTheme();
  return (
    <ChipRow
      role="group"
      aria-label="Shown on the calendar"
      layout={layout}
      style={{ marginTop: spacing.sm, marginBottom: -spacing.sm }}
    >
      {CALENDAR_LAYERS.map((layer) => {
        const isHidden = hiddenLayers.includes(layer);
        const otherLayers = hiddenLayers.filter((other) => other !== layer);
        return (
          <Chip
            key={layer}
            role="checkbox"
            aria-checked={!isHidden}
            label={LAYER_LABELS[layer]}
            color={isHidden ? colors.muted : undefined}
            leading={<LayerSymbol layer={layer} isHidden={isHidden} />}
            onPress={() => onChange(isHidden ? otherLayers : [...otherLayers, layer])}
          />
        );
      })}
    </ChipRow>
  );
}
