import { ScrollView, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Button } from '../Button';
import { TextField } from '../fields/TextField';
import { Overlay } from '../overlay/Overlay';
import { Scrim } from '../overlay/Scrim';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useDialogState, type DialogOption, type DialogViewProps } from './dialogRequest';

/** react-native-dialog depends on `PlatformColor`, which browsers lack. */
export function DialogView({ request, onResult }: DialogViewProps) {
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
  return (
    <Overlay
      label={request.title}
      isVisible={isVisible}
      onRequestClose={cancelDialog}
      onDismiss={reportResult}
    >
      <View style={styles.root}>
        <Scrim onPress={cancelDialog} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="heading" align="center" headingLevel={2}>
            {request.title}
          </Text>
          {request.message !== undefined && (
            <Text variant="subtitle" tone="secondary" align="center">
              {request.message}
            </Text>
          )}
          {request.submitPassword && (
            <TextField
              label="Password"
              isPassword
              autoComplete="current-password"
              value={password}
              error={error ?? undefined}
              onChange={setPassword}
              onSubmitEditing={() => selectOption(0)}
            />
          )}
          {/* Cancel comes first in focus order, so that a stray Enter never confirms. */}
          <View style={styles.buttons}>
            <TextButton
              label={request.cancelLabel ?? 'Cancel'}
              tone="secondary"
              onPress={cancelDialog}
            />
            <View style={styles.options}>
              {request.options.map((option, index) => (
                <Button
                  key={option.label}
                  label={option.label}
                  variant={getOptionVariant(option, index)}
                  isBusy={isBusy}
                  onPress={() => selectOption(index)}
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

/** The first option is the default. */
function getOptionVariant({ isDestructive }: DialogOption, index: number) {
  if (isDestructive) return 'danger';
  return index === 0 ? 'primary' : 'secondary';
}

const useStyles = createStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.ms, padding: spacing.lg, paddingBottom: spacing.ms },
  buttons: { flexDirection: 'column-reverse', gap: spacing.sm, marginTop: spacing.sm },
  options: { gap: spacing.sm },
}));
