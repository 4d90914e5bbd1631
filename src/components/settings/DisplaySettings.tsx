import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet } from 'react-native';

import { selectUser, selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { Card } from '@/shared/components/Card';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import type { ChipOption } from '@/shared/components/FilterChips';
import { Section } from '@/shared/components/Section';
import type { ThemePreference } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import type { WeekStart } from '@domain/dates/localDate';
import { updateRow } from '@domain/records/mutations';

const WEEK_START_OPTIONS: ChipOption<WeekStart>[] = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
];

const THEME_OPTIONS: ChipOption<ThemePreference>[] = [
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'system', label: 'System', icon: Smartphone },
];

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
        <ChoiceField
          label="Week starts on"
          options={WEEK_START_OPTIONS}
          value={weekStart}
          onChange={changeWeekStart}
          style={styles.field}
        />
        <ChoiceField
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={setThemePreference}
          style={styles.field}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
