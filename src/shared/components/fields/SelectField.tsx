import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import type { FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { SelectionContext, SelectOptionCell, type SelectOption } from './SelectOptionCell';

type SelectFieldProps<Value> = FieldProps & {
  options: readonly SelectOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
};

/**
 * The library's trigger and items have no roles and no keyboard support. It therefore only
 * presents the list, and accessible controls replace both.
 */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectFieldProps<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedOption = options[selectedIndex];

  function selectIndex(index: number) {
    const option = options[index];
    dropdownRef.current?.close();
    if (option) onChange(option.value);
  }

  return (
    <PickerButton
      {...field}
      text={selectedOption?.label ?? null}
      placeholder={placeholder}
      icon={selectedOption?.icon}
      iconColor={selectedOption?.color}
      onPress={() => dropdownRef.current?.open()}
    >
      <View aria-hidden style={styles.anchor}>
        <SelectionContext value={{ label: field.label, selectedIndex, selectIndex }}>
          <Dropdown
            ref={dropdownRef}
            mode="modal"
            // The library writes an index into each item, so it gets copies.
            data={options.map((option) => ({ ...option }))}
            labelField="label"
            valueField="value"
            autoScroll={false}
            onChange={(option: SelectOption<Value>) => onChange(option.value)}
            backgroundColor={colors.scrim}
            containerStyle={styles.list}
            flatListProps={{
              role: 'radiogroup',
              accessibilityLabel: field.label,
              initialNumToRender: options.length,
              CellRendererComponent: SelectOptionCell,
            }}
          />
        </SelectionContext>
      </View>
    </PickerButton>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // The list takes its width from this invisible trigger, which lies behind the button.
  anchor: {
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    opacity: 0,
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
  list: {
    maxHeight: '70%',
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
