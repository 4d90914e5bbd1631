import Dialog from 'react-native-dialog';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { useDialogState, type DialogViewProps } from './dialogRequest';

export function DialogView({ request, onAnswer }: DialogViewProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { password, setPassword, error, isBusy, selectOption, cancelDialog } = useDialogState({
    request,
    onAnswer,
  });
  return (
    <Dialog.Container
      visible
      verticalButtons={request.options.length > 1}
      contentStyle={styles.surface}
      blurStyle={styles.surface}
      buttonSeparatorStyle={styles.separator}
      onBackdropPress={cancelDialog}
      onRequestClose={cancelDialog}
    >
      <Dialog.Title role="heading" style={styles.title}>
        {request.title}
      </Dialog.Title>
      {request.message !== undefined && (
        <Dialog.Description style={styles.message}>{request.message}</Dialog.Description>
      )}
      {error !== null && (
        <Dialog.Description
          role="alert"
          aria-live="assertive"
          style={[styles.message, styles.danger]}
        >
          {error}
        </Dialog.Description>
      )}
      {request.submitPassword && (
        <Dialog.Input
          aria-label="Password"
          placeholder="Password"
          placeholderTextColor={colors.muted}
          underlineColorAndroid={colors.accent}
          keyboardAppearance={scheme}
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => selectOption(0)}
          wrapperStyle={styles.inputWrapper}
          style={styles.input}
        />
      )}
      <Dialog.Button
        label={request.cancelLabel ?? 'Cancel'}
        disabled={isBusy}
        onPress={cancelDialog}
        style={styles.cancel}
      />
      {request.options.map((option, index) => (
        <Dialog.Button
          key={option.label}
          bold
          label={option.label}
          disabled={isBusy}
          onPress={() => selectOption(index)}
          style={[option.isDestructive ? styles.danger : styles.option, isBusy && styles.disabled]}
        />
      ))}
    </Dialog.Container>
  );
}

// The library's own colors follow the system scheme, which can differ from the app's theme.
const useStyles = createStyles(({ colors, opacity, radius, typography }) => ({
  surface: { borderRadius: radius.card, backgroundColor: colors.raised },
  separator: { backgroundColor: colors.divider },
  title: { ...typography.heading, fontWeight: 'normal', color: colors.text },
  message: { ...typography.subtitle, color: colors.secondary },
  inputWrapper: { backgroundColor: colors.field },
  input: { color: colors.text },
  cancel: { color: colors.secondary },
  option: { color: colors.accent },
  danger: { color: colors.danger },
  disabled: { opacity: opacity.disabled },
}));
