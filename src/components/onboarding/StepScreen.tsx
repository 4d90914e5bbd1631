import ChevronLeft from '@lucide/icons/icons/chevron-left';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RecordForm } from '@/hooks/useRecordForm';
import { Scene } from '@/shared/art/Scene';
import { BackButton } from '@/shared/components/BackButton';
import { Button } from '@/shared/components/Button';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useAndroidBackHandler } from '@/shared/useAndroidBackHandler';
import { useDiscardGuard } from '@/shared/useDiscardGuard';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import type { VisionColor } from '@domain/records/constants';

const STEP_COUNT = 3;
const SCENE_HEIGHT = 176;

type StepScreenProps<Saved> = {
  /** Starts at 1. */
  stepNumber: number;
  stepName: string;
  question: string;
  explanation: string;
  color: VisionColor;
  form: Pick<RecordForm<unknown, Saved>, 'isDirty' | 'isLeavingAllowed' | 'submit'>;
  onSaved: (saved: Saved) => void;
  /** Returns to the previous step. Without it, Back leaves the screen. */
  onBack?: () => void;
  children: ReactNode;
};

/** The frame of a first-run step. Each step lights another third of the trail. */
export function StepScreen<Saved>({
  stepNumber,
  stepName,
  question,
  explanation,
  color,
  form,
  onSaved,
  onBack,
  children,
}: StepScreenProps<Saved>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { confirmDiscard } = useDialog();
  useDiscardGuard(form);

  async function saveStep() {
    const saved = await form.submit();
    if (saved !== null) onSaved(saved);
  }

  async function handleBack() {
    if (!form.isDirty || (await confirmDiscard())) onBack?.();
  }

  useAndroidBackHandler(() => {
    if (onBack) void handleBack();
    return onBack !== undefined;
  });

  return (
    <Screen
      title="Get started"
      contentStyle={styles.content}
      hero={
        <Scene
          seed="first-vision"
          kind="summit"
          variant="hero"
          color={color}
          progress={stepNumber / STEP_COUNT}
          animateFrom={(stepNumber - 1) / STEP_COUNT}
          topInset={insets.top}
          style={[styles.scene, { height: SCENE_HEIGHT + insets.top }]}
        >
          <DarkThemeScope>
            <View style={styles.buttons}>
              {onBack ? (
                <IconButton icon={ChevronLeft} label="Back" onPress={handleBack} />
              ) : (
                <BackButton />
              )}
              <TextButton label="Skip" tone="text" onPress={() => router.dismissTo('/')} />
            </View>
          </DarkThemeScope>
        </Scene>
      }
      footer={
        <Button label={stepNumber === STEP_COUNT ? 'Start today' : 'Continue'} onPress={saveStep} />
      }
    >
      <View style={styles.heading}>
        <Text variant="capitals" tone="accent">
          {`Step ${stepNumber} of ${STEP_COUNT} · ${stepName}`}
        </Text>
        <Text variant="title" headingLevel={1}>
          {question}
        </Text>
        <Text variant="subtitle" tone="secondary">
          {explanation}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  scene: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
  content: { gap: spacing.md, paddingTop: spacing.md },
  heading: { gap: spacing.xs },
}));
