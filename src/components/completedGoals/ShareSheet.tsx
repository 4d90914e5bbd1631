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
import { useContentWidth } from '@/shared/useContentWidth';

import { ShareCard, type ShareContent } from './ShareCard';

const SHARE_BUTTON = Platform.select({
  web: { label: 'Download picture', icon: Download },
  default: { label: 'Share picture', icon: Share },
});

const MAX_CARD_WIDTH = 340;

export function useShareCardWidth(): number {
  return Math.min(useContentWidth(), MAX_CARD_WIDTH);
}

type ShareSheetProps = {
  title: string;
  fileName: string;
  content: ShareContent;
  onClose: () => void;
};

export function ShareSheet({ title, fileName, content, onClose }: ShareSheetProps) {
  const { files } = useServices();
  const cardRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function sharePicture() {
    if (!cardRef.current) return;
    setStatus('busy');
    try {
      const uri = await captureView(cardRef.current);
      await files.sharePicture({ name: fileName, uri });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title={title}
      footer={<Button {...SHARE_BUTTON} isBusy={status === 'busy'} onPress={sharePicture} />}
      onClose={onClose}
    >
      {status === 'failed' && (
        <Notice variant="error" message="The picture couldn’t be shared. Please try again." />
      )}
      <Card variant="flush" style={styles.preview}>
        <ShareCard ref={cardRef} {...content} />
      </Card>
      <Text variant="detail" tone="muted" align="center">
        Your notes and your diary stay private.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: MAX_CARD_WIDTH, alignSelf: 'center' },
});
