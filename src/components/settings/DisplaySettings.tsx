import CalendarRange from '@lucide/icons/icons/calendar-range';
import SunMoon from '@lucide/icons/icons/sun-moon';

import { selectUser, selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import type { WeekStart } from '@domain/dates/localDate';
import { updateRow } from '@domain/records/mutations';

import { SegmentedSetting } from './SegmentedSetting';

const WEEK_START_OPTIONS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

/** The week start belongs to the account and syncs. The theme belongs to this device. */
export function DisplaySettings() {
  const commit = useCommit();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const weekStart = useAppSelector(selectWeekStart);
  const [themePreference, setThemePreference] = useDeviceSetting('themePreference');

  function changeWeekStart(value: WeekStart) {
    if (userId) commit([updateRow('users', userId, { week_start: value })]);
  }

  return (
    <Section title="Display">
      <Card variant="list">
        <SegmentedSetting
          label="Week starts on"
          icon={CalendarRange}
          options={WEEK_START_OPTIONS}
          value={weekStart}
          onChange={changeWeekStart}
        />
        <SegmentedSetting
          label="Theme"
          icon={SunMoon}
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Card>
    </Section>
  );
}
