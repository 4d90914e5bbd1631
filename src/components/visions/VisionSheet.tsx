import { useRef } from 'react';

import { selectActiveVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRetainedRow } from '@/hooks/useRetainedRow';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/fields/TextField';
import { TitleField } from '@/shared/components/fields/TitleField';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { createStyles } from '@/theme/createStyles';
import type { Id } from '@domain/records/ids';
import type { Vision } from '@domain/records/types';
import { MAX_TEXT_LENGTH } from '@domain/text/text';
import { getVisionColor, suggestVisionColor } from '@domain/visions/visionColor';

import { VisionActions } from './VisionActions';
import { VisionColorField } from './VisionColorField';
import { VisionCover } from './VisionCover';

type VisionSheetProps = {
  /** Omit it to create a vision. */
  visionId?: Id;
  onSaved?: (vision: Vision) => void;
  onClose: () => void;
};

export function VisionSheet({ visionId, onSaved, onClose }: VisionSheetProps) {
  const styles = useStyles();
  const sheetRef = useRef<SheetHandle>(null);
  const vision = useRetainedRow('visions', visionId);
  const activeVisions = useAppSelector(selectActiveVisions);
  const form = useRecordForm({
    table: 'visions',
    row: vision,
    initialValues: {
      title: vision?.title ?? '',
      description: vision?.description ?? '',
      color: vision?.color ?? suggestVisionColor(activeVisions),
    },
  });
  const { title, color } = form.values;

  async function saveVision() {
    const saved = await form.submit();
    if (!saved) return;
    onSaved?.(saved);
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={vision ? 'Edit vision' : 'New vision'}
      isDirty={form.isDirty}
      footer={<Button label="Save vision" onPress={saveVision} />}
      onClose={onClose}
    >
      <VisionCover
        vision={{ id: form.rowId, title: title.trim() || 'Your vision', color }}
        style={styles.preview}
      />
      <TitleField
        placeholder="What do you dream of?"
        autoFocus={!vision}
        onSubmitEditing={saveVision}
        {...form.getFieldProps('title')}
      />
      <TextField
        label="Description"
        placeholder="What will life look like?"
        maxLength={MAX_TEXT_LENGTH}
        multiline
        {...form.getFieldProps('description')}
      />
      <VisionColorField
        value={getVisionColor({ color })}
        onChange={(value) => form.setFields({ color: value })}
      />
      {vision && (
        <VisionActions
          vision={vision}
          isDirty={form.isDirty}
          onDone={() => sheetRef.current?.close()}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  preview: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.cardBorder },
}));
