import Download from '@lucide/icons/icons/download';
import Share from '@lucide/icons/icons/share';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { captureView } from '@/shared/captureView';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { Text } from '@/shared/components/Text';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { ShareCard } from './ShareCard';

const SHARE_BUTTON = Platform.select({
  web: { label: 'Download picture', icon: Download },
  default: { label: 'Share picture', icon: Share },
});

type ShareSheetProps = { goal: CompletedGoal; onClose: () => void };

export function ShareSheet({ goal, onClose }: ShareSheetProps) {
  const { files } = useServices();
  const cardRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function sharePicture() {
    if (!cardRef.current) return;
    setStatus('busy');
    try {
      const uri = await captureView(cardRef.current);
      await files.sharePicture({ name: `waylight-goal-${goal.completed_on}.png`, uri });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title="Share this goal"
      footer={<Button {...SHARE_BUTTON} isBusy={status === 'busy'} onPress={sharePicture} />}
      onClose={onClose}
    >
      {status === 'failed' && (
        <Notice variant="error" message="The picture couldn’t be shared. Please try again." />
      )}
      <Card variant="flush" style={styles.preview}>
        <ShareCard ref={cardRef} goal={goal} />
      </Card>
      <Text variant="detail" tone="muted" align="center">
        Your note and your diary stay private.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: 340, alignSelf: 'center' },
});
