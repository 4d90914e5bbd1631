import { useRef } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import Dialog from 'react-native-dialog';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALES } from '@/theme/typography';

import { useDialogState, type DialogViewProps } from './dialogRequest';
import { useAnnouncement } from '../../announcements';
import { useModalAutoFocus, useModalKeyboardMargin } from '../keyboard/modalKeyboard';

/** The dialog is narrow, so its message grows no more than its title. */
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALES.heading };

/** The library gives its input and buttons a fixed height. */
const CONTROL_PROPS = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

/** The container passes it, untyped, to its modal. `onHide` precedes the dismissal on iOS. */
const DISMISS_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onHide';

/** The height between the status bar and the keyboard, less the library's margins. */
function useMaxDialogHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return height - insets.top - Math.max(keyboardHeight, insets.bottom) - 2 * spacing.lg;
}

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
  const maxHeight = useMaxDialogHeight();
  const hasPassword = request.submitPassword !== undefined;
  const passwordRef = useModalAutoFocus(hasPassword);
  const scrollRef = useRef<ScrollView>(null);
  useAnnouncement(error);

  function revealPassword() {
    if (hasPassword) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Dialog.Container
      visible={isVisible}
      useNativeDriver
      verticalButtons={request.options.length > 1 || fontScale > 1}
      contentStyle={{ ...styles.surface, marginBottom, maxHeight }}
      headerStyle={styles.emptyHeader}
      keyboardVerticalOffset={spacing.sm}
      blurStyle={styles.surface}
      buttonSeparatorStyle={styles.separator}
      onBackdropPress={cancelDialog}
      onRequestClose={cancelDialog}
      {...{ [DISMISS_EVENT]: reportResult }}
    >
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={revealPassword}
        onContentSizeChange={revealPassword}
        style={styles.scroller}
      >
        <View style={styles.texts}>
          <Dialog.Title role="heading" {...TEXT_PROPS} style={styles.title}>
            {request.title}
          </Dialog.Title>
          {request.message !== undefined && (
            <Dialog.Description {...TEXT_PROPS} style={styles.message}>
              {request.message}
            </Dialog.Description>
          )}
          {error !== null && (
            <Dialog.Description
              role="alert"
              {...TEXT_PROPS}
              style={[styles.message, styles.danger]}
            >
              {error}
            </Dialog.Description>
          )}
        </View>
        {hasPassword && (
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
            {...CONTROL_PROPS}
            wrapperStyle={styles.inputWrapper}
            style={styles.input}
          />
        )}
      </ScrollView>
      <Dialog.Button
        label={request.cancelLabel ?? 'Cancel'}
        disabled={isBusy}
        onPress={cancelDialog}
        {...CONTROL_PROPS}
        style={[styles.button, styles.cancel]}
      />
      {request.options.map((option, index) => (
        <Dialog.Button
          key={option.label}
          bold
          label={option.label}
          disabled={isBusy}
          onPress={() => selectOption(index)}
          {...CONTROL_PROPS}
          style={[
            styles.button,
            option.isDestructive ? styles.danger : styles.option,
            isBusy && styles.disabled,
          ]}
        />
      ))}
    </Dialog.Container>
  );
}

// The library's own colors follow the system scheme, which can differ from the app's theme.
const useStyles = createStyles(({ colors, opacity, radius, sizes, typography }) => ({
  surface: { borderRadius: radius.card, backgroundColor: colors.raised },
  separator: { backgroundColor: colors.divider },
  // The library's header cannot scroll, so the title and the message are not in it.
  emptyHeader: { margin: 0 },
  scroller: { flexGrow: 0 },
  texts: { padding: Platform.OS === 'ios' ? spacing.md : spacing.ms },
  title: { ...typography.heading, fontWeight: 'normal', color: colors.text },
  message: { ...typography.subtitle, color: colors.secondary },
  inputWrapper: { backgroundColor: colors.field },
  input: { color: colors.text },
  // On Android a button is only as tall as its label.
  button:
    Platform.OS === 'android' ? { minHeight: sizes.touchTarget, verticalAlign: 'middle' } : {},
  cancel: { color: colors.secondary },
  option: { color: colors.accent },
  danger: { color: colors.danger },
  disabled: { opacity: opacity.disabled },
}));
