import Repeat from '@lucide/icons/icons/repeat';
import { use, useRef, useState } from 'react';

import { useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { Stepper } from '@/shared/components/fields/Stepper';
import { WeekdayPicker } from '@/shared/components/fields/WeekdayPicker';
import { Notice } from '@/shared/components/Notice';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { getWeekday, type LocalDate } from '@domain/dates/localDate';
import { buildRule, listDayPatterns, type RepeatChoices } from '@domain/recurrence/choices';
import {
  describeRule,
  describeRuleDays,
  FREQUENCY_LABELS,
  FREQUENCY_UNITS,
} from '@domain/recurrence/describe';
import { FREQUENCIES, MAX_INTERVAL } from '@domain/recurrence/rule';
import { formatCount } from '@domain/text/text';

import { describeNextDates, type ListNextDates } from './describeNextDates';

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));

type CustomRepeatSheetProps = {
  initialChoices: RepeatChoices;
  startDate: LocalDate;
  listNextDates?: ListNextDates;
  onSelect: (rrule: string) => void;
  onClose: () => void;
};

export function CustomRepeatSheet({
  initialChoices,
  startDate,
  listNextDates,
  onSelect,
  onClose,
}: CustomRepeatSheetProps) {
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const sheetRef = useRef<SheetHandle>(null);
  const [choices, setChoices] = useState(initialChoices);
  const changeChoices = (patch: Partial<RepeatChoices>) => setChoices({ ...choices, ...patch });
  const rrule = buildRule(choices, startDate, weekStart);
  const patternOptions = listDayPatterns(choices.frequency, startDate).map((dayPattern) => {
    const patternRule = buildRule({ ...choices, dayPattern }, startDate, weekStart);
    return { value: dayPattern, label: `On ${describeRuleDays(patternRule, startDate)}` };
  });

  function submitRule() {
    onSelect(rrule);
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Custom repeat"
      onClose={onClose}
      footer={<Button label="Done" onPress={submitRule} />}
    >
      <ChoiceField
        label="How often"
        options={FREQUENCY_OPTIONS}
        value={choices.frequency}
        onChange={(frequency) => changeChoices({ frequency, dayPattern: 'dayOfMonth' })}
      />
      <Stepper
        label="Every"
        max={MAX_INTERVAL}
        value={choices.interval}
        formatValue={(interval) => formatCount(interval, FREQUENCY_UNITS[choices.frequency])}
        onChange={(interval) => changeChoices({ interval })}
      />
      {choices.frequency === 'WEEKLY' && (
        <WeekdayPicker
          label="On these days"
          value={choices.weekdays.length > 0 ? choices.weekdays : [getWeekday(startDate)]}
          onChange={(weekdays) => changeChoices({ weekdays })}
        />
      )}
      {patternOptions.length > 1 && (
        <ChoiceField
          label="Which day"
          options={patternOptions}
          value={choices.dayPattern}
          onChange={(dayPattern) => changeChoices({ dayPattern })}
        />
      )}
      <Notice
        icon={Repeat}
        message={`${describeRule(rrule, startDate)}\n${describeNextDates(rrule, startDate, today, listNextDates)}`}
      />
    </Sheet>
  );
}
