import ArchiveArrowUp from '@lucide/icons/icons/archive-arrow-up';
import BookOpen from '@lucide/icons/icons/book-open';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import FolderOpen from '@lucide/icons/icons/folder-open';
import ListChecks from '@lucide/icons/icons/list-checks';
import Repeat from '@lucide/icons/icons/repeat';

import { selectIsAccountLoaded } from '@/db/selectors/account';
import type { UndoResult } from '@/hooks/files/useImport';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { TitleBar } from '@/shared/components/TitleBar';
import { sizes } from '@/theme/tokens';
import { MAX_FILE_MEGABYTES } from '@domain/files/limits';
import type { Id } from '@domain/records/ids';

import { RecentImports } from './RecentImports';

const SOURCES = [
  {
    title: 'A calendar',
    meta: 'Any .ics file, Google Calendar’s .zip or Outlook’s .csv',
    icon: CalendarDays,
    tone: 'event',
  },
  {
    title: 'A to-do list',
    meta: 'A .csv file from Todoist, TickTick or your own spreadsheet',
    icon: ListChecks,
    tone: 'todo',
  },
  {
    title: 'Habits and their history',
    meta: 'The .zip from Loop Habit Tracker’s “Export as CSV”',
    icon: Repeat,
    tone: 'accent',
  },
  {
    title: 'A diary and its moods',
    meta: 'A .csv file from Daylio',
    icon: BookOpen,
    tone: 'diary',
  },
  {
    title: 'A Waylight backup',
    meta: 'A .json file from this account or another',
    icon: ArchiveArrowUp,
    tone: 'secondary',
  },
] as const;

type ImportChooserProps = {
  error?: string;
  undoResult?: UndoResult;
  onChooseFile: () => void;
  onUndo: (importIds: Id[]) => void;
};

const UNDO_MESSAGES: Record<UndoResult, string> = {
  undone: 'Undone. Everything is as it was before.',
  undoneExceptEdits: 'Undone. What has changed since is still here.',
  cancelled: 'Cancelled. Everything is as it was before.',
};

export function ImportChooser({ error, undoResult, onChooseFile, onUndo }: ImportChooserProps) {
  // A plan made against part of the account would take existing rows for new ones.
  const isAccountLoaded = useAppSelector(selectIsAccountLoaded);
  const footer = (
    <>
      {error !== undefined && <Notice variant="error" message={`${error} Nothing was changed.`} />}
      {undoResult && <Notice variant="success" message={UNDO_MESSAGES[undoResult]} />}
      {!isAccountLoaded && <Notice message="You can import once your account has loaded." />}
      <Button
        label="Choose a file"
        icon={FolderOpen}
        disabled={!isAccountLoaded}
        onPress={onChooseFile}
      />
    </>
  );
  return (
    <Screen
      title="Import"
      header={<TitleBar title="Import" fallbackHref="/settings" />}
      footer={footer}
    >
      <EmptyState
        picture={<EmptyArt kind="files" />}
        title="Bring it all with you"
        message="You see a preview before anything is added."
      />
      {isAccountLoaded && <RecentImports onUndo={onUndo} />}
      <Section title="What you can bring" detail={`Up to ${MAX_FILE_MEGABYTES} MB`}>
        <Card variant="list">
          {SOURCES.map(({ title, meta, ...icon }) => (
            <ListRow
              key={title}
              title={title}
              meta={meta}
              picture={<IconCircle size={sizes.chip} {...icon} />}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
