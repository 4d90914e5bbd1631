import type { LucideIconData } from '@lucide/icons';
import { useState } from 'react';

import type { FieldProps } from '@/shared/components/fields/FieldFrame';
import { PickerButton } from '@/shared/components/fields/PickerButton';
import { NumberSheet } from '@/shared/components/pickers/NumberSheet';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';

type PresetNumberFieldProps = FieldProps & {
  icon: LucideIconData;
  placeholder: string;
  presets: readonly [number, ...number[]];
  /** The label of the input for a custom value. */
  unitLabel: string;
  max: number;
  formatValue: (value: number) => string;
  value: number | null;
  onChange: (value: number | null) => void;
};

/** An optional positive integer, chosen among `presets` or typed. */
export function PresetNumberField({
  presets,
  unitLabel,
  max,
  formatValue,
  value,
  onChange,
  ...field
}: PresetNumberFieldProps) {
  const [sheet, setSheet] = useState<'presets' | 'custom' | null>(null);
  const closeSheet = () => setSheet(null);
  const presetItems = presets.map((preset) => ({
    label: formatValue(preset),
    isSelected: preset === value,
    onPress: () => onChange(preset),
  }));
  const customItem = {
    label: 'Custom…',
    isSelected: value !== null && !presets.includes(value),
    onPress: () => setSheet('custom'),
  };

  return (
    <PickerButton
      {...field}
      text={value === null ? null : formatValue(value)}
      onPress={() => setSheet('presets')}
      onClear={() => onChange(null)}
    >
      {sheet === 'presets' && (
        <MenuSheet title={field.label} items={[...presetItems, customItem]} onClose={closeSheet} />
      )}
      {sheet === 'custom' && (
        <NumberSheet
          title={field.label}
          label={unitLabel}
          initialValue={value ?? presets[0]}
          min={1}
          max={max}
          onSelect={onChange}
          onClose={closeSheet}
        />
      )}
    </PickerButton>
  );
}
