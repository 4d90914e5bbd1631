import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { useId, useState, type Ref } from 'react';
import { Platform, View, type TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { countCodePoints } from '@domain/text/text';

import { formatNumber } from '../../format';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FieldInput } from './FieldInput';
import { useFieldStyles } from './fieldStyles';

/** The counter appears when this many characters or fewer remain. */
const COUNTER_THRESHOLD = 200;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style' | 'maxLength'> & {
    ref?: Ref<TextInput>;
    value: string | null | undefined;
    onChange: (value: string) => void;
    /** In code points. It drives the counter only: longer text is kept, and fails validation. */
    maxLength?: number;
    isPassword?: boolean;
    /** Starts one line high and grows with its text. */
    isWrapping?: boolean;
  };

export function TextField({
  label,
  error,
  hint,
  style,
  value,
  onChange,
  maxLength,
  isPassword = false,
  isWrapping = false,
  multiline = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const text = value ?? '';
  const isInvalid = Boolean(error);

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      style={style}
      messageId={messageId}
      labelSuffix={maxLength !== undefined && <Counter text={text} maxLength={maxLength} />}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        <FieldInput
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={error || hint ? messageId : undefined}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          value={text}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          multiline={multiline || isWrapping}
          style={[
            fieldStyles.input,
            (multiline || isWrapping) && styles.growing,
            multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

function Counter({ text, maxLength }: { text: string; maxLength: number }) {
  const length = countCodePoints(text);
  if (length === 0 || maxLength - length > COUNTER_THRESHOLD) return null;
  return (
    <Text variant="detail" tone={length > maxLength ? 'danger' : 'secondary'}>
      {`${formatNumber(length)}/${formatNumber(maxLength)}`}
    </Text>
  );
}

const useStyles = createStyles(({ sizes, typography }) => ({
  multiline: { minHeight: sizes.field * 2 },
  growing: {
    alignSelf: 'center',
    maxHeight: sizes.field * 6,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
    // Grows with the text, as it does on phones.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
}));
