import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectSameDayEntries } from '@/db/selectors/diary';
import { useDiaryEditor } from '@/hooks/diary/useDiaryEditor';
import { useAppSelector } from '@/hooks/store';
import { getNow, useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { StarDivider } from '@/shared/components/StarDivider';
import { formatFullDate, formatTime } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/tokens';
import { toLocalTime } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import { appendMoment, getWritingPrompt } from '@domain/diary/body';
import { listOnThisDay } from '@domain/diary/onThisDay';
import { countCodePoints } from '@domain/text/text';

import { DiaryHeader } from './DiaryHeader';
import { DiaryInput, type DiaryInputHandle } from './DiaryInput';
import { DiaryRow } from './DiaryRow';
import { DiaryToolbar } from './DiaryToolbar';
import { MoodPicker } from './MoodPicker';
import { OtherVersionCard } from './OtherVersionCard';
import { RecordedDay } from './RecordedDay';

const SIDE_COLUMN_WIDTH = 280;

/** A longer text pushes the other versions off the first screen. */
const SHORT_TEXT_LENGTH = 300;

type DiaryEditorProps = { date: LocalDate };

export function DiaryEditor({ date }: DiaryEditorProps) {
  const styles = useStyles();
  const today = useToday();
  const hasSideColumn = useWindowDimensions().width >= sizes.contentMaxWidth;
  const { text, otherVersions, changeText, chooseVersion } = useDiaryEditor(date);
  const inputRef = useRef<DiaryInputHandle>(null);
  // Decided once, so that a version arriving later never shifts the text under the caret.
  const [hasHiddenVersions] = useState(otherVersions.length > 0 && text.length > SHORT_TEXT_LENGTH);

  function addMoment() {
    const nextText = appendMoment(text, formatTime(toLocalTime(getNow())));
    changeText(nextText);
    inputRef.current?.focusAt(nextText.length);
  }

  return (
    <Screen
      title={`Diary, ${formatFullDate(date)}`}
      header={<DiaryHeader date={date} />}
      footer={
        <DiaryToolbar date={date} textLength={countCodePoints(text)} onAddMoment={addMoment} />
      }
      footerVariant={hasSideColumn ? 'plain' : 'panel'}
      contentStyle={hasSideColumn && styles.columns}
    >
      <View style={hasSideColumn ? styles.mainColumn : styles.page}>
        {hasHiddenVersions && otherVersions.length > 0 && (
          <Notice message="This day has another version. It waits below your text." />
        )}
        <MoodPicker date={date} />
        <StarDivider />
        <DiaryInput
          ref={inputRef}
          value={text}
          placeholder={getWritingPrompt(date, today)}
          autoFocus={text === ''}
          onChange={changeText}
        />
        {otherVersions.map((version) => (
          <OtherVersionCard
            key={version}
            version={version}
            onChoose={(choice) => chooseVersion(version, choice)}
          />
        ))}
      </View>
      <View style={hasSideColumn && styles.sideColumn}>
        <RecordedDay date={date} />
        <OnThisDay date={date} />
      </View>
    </Screen>
  );
}

type OnThisDayProps = { date: LocalDate };

function OnThisDay({ date }: OnThisDayProps) {
  const entries = useAppSelector((state) => selectSameDayEntries(state, date), shallowEqual);
  const earlierEntries = listOnThisDay(entries, date);
  if (earlierEntries.length === 0) return null;
  return (
    <Section title="On this day">
      <Card variant="list">
        {earlierEntries.map(({ entry, ageLabel }) => (
          <DiaryRow key={entry.id} entry={entry} caption={ageLabel} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { flexGrow: 1 },
  columns: { flexDirection: 'row', gap: spacing.lg },
  mainColumn: { flex: 1 },
  sideColumn: { maxWidth: SIDE_COLUMN_WIDTH },
}));
