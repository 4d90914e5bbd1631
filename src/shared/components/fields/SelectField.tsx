import { useRef, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import type { FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { SelectionContext, SelectOptionCell, type SelectOption } from './SelectOptionCell';
import { useReportViewChange } from '../../doubleTap/DoubleTapGuard';
import { MenuSheet } from '../sheet/MenuSheet';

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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const reportViewChange = useReportViewChange();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedOption = options[selectedIndex];

  async function openOptions() {
    // The library wraps its list in one accessible view, whose children VoiceOver cannot reach.
    const hasVoiceOver = Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    if (hasVoiceOver) setIsMenuOpen(true);
    else dropdownRef.current?.open();
  }

  function selectIndex(index: number) {
    const option = options[index];
    dropdownRef.current?.close();
    if (option) onChange(option.value);
  }

  return (
    <PickerButton
      {...field}
      text={selectedOption && !selectedOption.isPlaceholder ? selectedOption.label : null}
      placeholder={selectedOption?.label ?? placeholder}
      icon={selectedOption?.icon}
      iconColor={selectedOption?.color}
      onPress={openOptions}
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
            // A tablet's list can open upwards, and an inverted list would mirror the custom cells.
            inverted={false}
            onChange={(option: SelectOption<Value>) => onChange(option.value)}
            onFocus={reportViewChange}
            onBlur={reportViewChange}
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
      {isMenuOpen && (
        <MenuSheet
          title={field.label}
          items={options.map((option, index) => ({
            ...option,
            iconColor: option.color,
            isSelected: index === selectedIndex,
            onPress: () => onChange(option.value),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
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
