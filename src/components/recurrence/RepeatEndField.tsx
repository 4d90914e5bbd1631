import CalendarCheck from '@lucide/icons/icons/calendar-check';
import { useState } from 'react';

import { useToday } from '@/shared/clock';
import { PickerButton } from '@/shared/components/fields/PickerButton';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import { NumberSheet } from '@/shared/components/pickers/NumberSheet';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { formatWeekdayDate } from '@/shared/format';
import { addMonths, type LocalDate } from '@domain/dates/localDate';
import { formatRule, MAX_COUNT, type Rule } from '@domain/recurrence/rule';
import { formatCount } from '@domain/text/text';

const LABEL = 'Stop repeating';
const DEFAULT_COUNT = 10;
const SHORTCUT_MONTH_COUNTS = [1, 3, 12];

function describeEnd({ until, count }: Rule, today: LocalDate): string | null {
  if (until !== null) return `After ${formatWeekdayDate(until, today)}`;
  return count === null ? null : `After ${formatCount(count, 'time')}`;
}

type RepeatEndFieldProps = { rule: Rule; startDate: LocalDate; onChange: (rrule: string) => void };

export function RepeatEndField({ rule, startDate, onChange }: RepeatEndFieldProps) {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'menu' | 'date' | 'count' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const text = describeEnd(rule, today);

  function changeEnd(end: Partial<Pick<Rule, 'until' | 'count'>>) {
    onChange(formatRule({ ...rule, until: null, count: null, ...end }));
  }

  return (
    <PickerButton
      label={LABEL}
      icon={CalendarCheck}
      text={text}
      placeholder="Never"
      onPress={() => setOpenSheet('menu')}
    >
      {openSheet === 'menu' && (
        <MenuSheet
          title={LABEL}
          items={[
            { label: 'Never', isSelected: text === null, onPress: () => changeEnd({}) },
            {
              label: 'After a date…',
              isSelected: rule.until !== null,
              onPress: () => setOpenSheet('date'),
            },
            {
              label: 'After a number of times…',
              isSelected: rule.count !== null,
              onPress: () => setOpenSheet('count'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          title="Repeat until"
          value={rule.until}
          minDate={startDate}
          shortcuts={SHORTCUT_MONTH_COUNTS.map((monthCount) => ({
            label: formatCount(monthCount, 'month'),
            value: addMonths(startDate, monthCount),
          }))}
          onSelect={(until) => changeEnd({ until })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'count' && (
        <NumberSheet
          title={LABEL}
          label="Number of times"
          initialValue={rule.count ?? DEFAULT_COUNT}
          min={1}
          max={MAX_COUNT}
          onSelect={(count) => changeEnd({ count })}
          onClose={closeSheet}
        />
      )}
    </PickerButton>
  );
}
