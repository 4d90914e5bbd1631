import { useRef, type ReactNode } from 'react';

import { playHaptic, type HapticKind } from '../../haptics';
import { Button } from '../Button';
import { Sheet, type SheetHandle } from './Sheet';

type FormSheetProps<Saved> = {
  title: string;
  /** The result of `useRecordForm`. */
  form: { isDirty: boolean; submit: () => Promise<Saved | null> };
  saveLabel: string;
  saveHaptic?: HapticKind;
  /** Runs after the sheet has closed, so it can navigate. */
  onSaved?: (saved: Saved) => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that submits `form` from its footer and closes once the form is saved. */
export function FormSheet<Saved>({
  form,
  saveLabel,
  saveHaptic,
  onSaved,
  ...sheetProps
}: FormSheetProps<Saved>) {
  const sheetRef = useRef<SheetHandle>(null);

  async function saveForm() {
    const saved = await form.submit();
    if (saved === null) return;
    if (saveHaptic) playHaptic(saveHaptic);
    sheetRef.current?.close(() => onSaved?.(saved));
  }

  return (
    <Sheet
      ref={sheetRef}
      isDirty={form.isDirty}
      footer={<Button label={saveLabel} onPress={saveForm} />}
      {...sheetProps}
    />
  );
}
