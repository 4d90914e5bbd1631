import Repeat from '@lucide/icons/icons/repeat';
import { use, useState } from 'react';

import { useToday } from '@/shared/clock';
import type { FieldProps } from '@/shared/components/fields/FieldFrame';
import { PickerButton } from '@/shared/components/fields/PickerButton';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { WeekStartContext } from '@/shared/WeekStartContext';
import type { LocalDate } from '@domain/dates/localDate';
import { buildRule, createChoices, listPresets, parseChoices } from '@domain/recurrence/choices';
import { describeRule } from '@domain/recurrence/describe';
import { parseRule } from '@domain/recurrence/rule';

import { CustomRepeatSheet } from './CustomRepeatSheet';
import { describeNextDates, type ListNextDates } from './describeNextDates';
import { RepeatEndField } from './RepeatEndField';

const NO_REPEAT_LABEL = 'Does not repeat';

type RepeatFieldProps = Partial<FieldProps> & {
  /** An RRULE. When `startDate` changes, the form passes it through `moveRule`. */
  value: string | null;
  onChange: (value: string | null) => void;
  startDate: LocalDate;
  /** The previewed dates, where `startDate` is not the start of a plain series. */
  listNextDates?: ListNextDates;
};

/** The repeat and, once there is one, its end. Without a `hint`, it previews the next dates. */
export function RepeatField({
  label = 'Repeat',
  hint,
  value,
  onChange,
  startDate,
  listNextDates,
  ...field
}: RepeatFieldProps) {
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const rule = value === null ? null : parseRule(value);
  const ends = { until: rule?.until ?? null, count: rule?.count ?? null };
  const description = value && describeRule(value, startDate);

  function listMenuItems(): MenuItem[] {
    const presetRules = listPresets(startDate).map((choices) =>
      buildRule({ ...choices, ...ends }, startDate, weekStart),
    );
    const items = [null, ...presetRules].map((rrule) => {
      const text = rrule && describeRule(rrule, startDate);
      return {
        label: text ?? NO_REPEAT_LABEL,
        isSelected: text === description,
        onPress: () => onChange(rrule),
      };
    });
    const isCustom = !items.some((item) => item.isSelected);
    return [
      ...items,
      { label: 'Custom…', isSelected: isCustom, onPress: () => setOpenSheet('custom') },
    ];
  }

  return (
    <>
      <PickerButton
        {...field}
        label={label}
        hint={
          hint ?? (value ? describeNextDates(value, startDate, today, listNextDates) : undefined)
        }
        icon={Repeat}
        text={description}
        placeholder={NO_REPEAT_LABEL}
        onPress={() => setOpenSheet('presets')}
      >
        {openSheet === 'presets' && (
          <MenuSheet title={label} items={listMenuItems()} onClose={closeSheet} />
        )}
        {openSheet === 'custom' && (
          <CustomRepeatSheet
            initialChoices={
              (value && parseChoices(value, startDate)) ||
              createChoices(rule?.frequency ?? 'WEEKLY', ends)
            }
            startDate={startDate}
            listNextDates={listNextDates}
            onSelect={onChange}
            onClose={closeSheet}
          />
        )}
      </PickerButton>
      {rule && <RepeatEndField rule={rule} startDate={startDate} onChange={onChange} />}
    </>
  );
}
