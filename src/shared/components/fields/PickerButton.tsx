import type { LucideIconData } from '@lucide/icons';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useLineCount } from '@/theme/ThemeProvider';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

type PickerButtonProps = FieldProps & {
  /** The formatted value, or null when the field is empty. */
  text: string | null;
  placeholder: string;
  icon?: LucideIconData;
  iconColor?: string;
  onPress: () => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
  /** The picker that the button opens. */
  children?: ReactNode;
};

/** A form field whose value is chosen in a sheet or a list. */
export function PickerButton({
  text,
  placeholder,
  icon,
  iconColor,
  onPress,
  onClear,
  children,
  ...field
}: PickerButtonProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const lineCount = useLineCount(2);
  const canClear = onClear !== undefined && text !== null;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...field}>
      <View style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${field.label}: ${text ?? placeholder}`}
          aria-haspopup="dialog"
          onPress={handlePress}
          style={[styles.button, canClear && styles.beforeClear]}
        >
          {icon && <Icon icon={icon} tone={text === null ? 'muted' : 'accent'} color={iconColor} />}
          <Text
            tone={text === null ? 'muted' : 'text'}
            numberOfLines={lineCount}
            style={styles.text}
          >
            {text ?? placeholder}
          </Text>
          {!canClear && <Icon icon={ChevronDown} tone="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            label={`Clear ${field.label.toLowerCase()}`}
            variant="plain"
            onPress={onClear}
          />
        )}
        {children}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.ms,
    borderRadius: radius.field,
  },
  beforeClear: { paddingRight: 0 },
  text: { flex: 1 },
}));
