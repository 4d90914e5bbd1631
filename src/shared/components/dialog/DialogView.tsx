import { Platform, useWindowDimensions } from 'react-native';
import Dialog from 'react-native-dialog';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { useDialogState, type DialogViewProps } from './dialogRequest';
import { useAnnouncement } from '../../announcements';
import { useModalAutoFocus, useModalKeyboardMargin } from '../keyboard/modalKeyboard';

/** The dialog does not scroll, so larger text would push its buttons off the screen. */
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

/** The container passes it, untyped, to its modal. `onHide` precedes the dismissal on iOS. */
const DISMISS_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onHide';

export function DialogView({ request, onResult }: DialogViewProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const {
    isVisible,
    password,
    setPassword,
    error,
    isBusy,
    selectOption,
    cancelDialog,
    reportResult,
  } = useDialogState({ request, onResult });
  const { fontScale } = useWindowDimensions();
  const marginBottom = useModalKeyboardMargin();
  const passwordRef = useModalAutoFocus(request.submitPassword !== undefined);
  useAnnouncement(error);

  return (
    <Dialog.Container
      visible={isVisible}
      useNativeDriver
      verticalButtons={request.options.length > 1 || fontScale > 1}
      contentStyle={{ ...styles.surface, marginBottom }}
      blurStyle={styles.surface}
      buttonSeparatorStyle={styles.separator}
      onBackdropPress={cancelDialog}
      onRequestClose={cancelDialog}
      {...{ [DISMISS_EVENT]: reportResult }}
    >
      <Dialog.Title role="heading" numberOfLines={4} {...TEXT_PROPS} style={styles.title}>
        {request.title}
      </Dialog.Title>
      {request.message !== undefined && (
        <Dialog.Description {...TEXT_PROPS} style={styles.message}>
          {request.message}
        </Dialog.Description>
      )}
      {error !== null && (
        <Dialog.Description role="alert" {...TEXT_PROPS} style={[styles.message, styles.danger]}>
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
          textInputRef={passwordRef}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => selectOption(0)}
          {...TEXT_PROPS}
          wrapperStyle={styles.inputWrapper}
          style={styles.input}
        />
      )}
      <Dialog.Button
        label={request.cancelLabel ?? 'Cancel'}
        disabled={isBusy}
        onPress={cancelDialog}
        {...TEXT_PROPS}
        style={styles.cancel}
      />
      {request.options.map((option, index) => (
        <Dialog.Button
          key={option.label}
          bold
          label={option.label}
          disabled={isBusy}
          onPress={() => selectOption(index)}
          {...TEXT_PROPS}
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
