import { useRef, useState } from 'react';

import type { LocalTime } from '@domain/dates/localTime';

import { formatTime } from '../../format';
import { Button } from '../Button';
import { ShortcutChips, type Shortcut } from './ShortcutChips';
import { TimePicker } from './TimePicker';
import { Sheet, type SheetHandle } from '../sheet/Sheet';

const DEFAULT_TIME = '09:00';
const SHORTCUT_TIMES = ['07:00', '12:00', '18:00', '21:00'];

export type TimeSheetProps = {
  title: string;
  value: LocalTime | null | undefined;
  shortcuts?: readonly Shortcut[];
  onSelect: (time: LocalTime) => void;
  onClose: () => void;
};

export function TimeSheet({ title, value, shortcuts, onSelect, onClose }: TimeSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const [draft, setDraft] = useState(value ?? DEFAULT_TIME);

  function selectTime(time: LocalTime) {
    onSelect(time);
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => selectTime(draft)} />}
    >
      <ShortcutChips
        shortcuts={
          shortcuts ?? SHORTCUT_TIMES.map((time) => ({ label: formatTime(time), value: time }))
        }
        value={draft}
        onSelect={selectTime}
      />
      <TimePicker value={draft} onChange={setDraft} />
    </Sheet>
  );
}
