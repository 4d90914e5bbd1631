import { strToU8, zipSync } from 'fflate';

const LOOP_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';

const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

export function buildZip(textsByPath: Record<string, string>) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries));
}

/** `texts` is `Question,Description`, `target` is `Unit,Type,Value`, and an entry `Date,Value,Notes`. */
type Habit = { name: string; isArchived?: boolean; entries?: string[] } & Partial<
  Record<'texts' | 'frequency' | 'target', string>
>;

export function buildLoopFiles(habits: Habit[], exportDate = '2027-01-07') {
  const files: Record<string, string> = {
    'Habits.csv': LOOP_HEADER,
    'Checkmarks.csv': `Date,\n${exportDate},\n`,
  };
  habits.forEach((habit, index) => {
    const { name, texts = ',', frequency = '1,1', target, isArchived = false, entries } = habit;
    const position = String(index + 1).padStart(3, '0');
    const type = target ? 'NUMERICAL' : 'YES_NO';
    files['Habits.csv'] +=
      `\n${position},"${name}",${type},${texts},${frequency},#00897B,${target ?? ',,'},${isArchived}`;
    const directory = `${position} ${name.replace(/[^ \w.-]/g, '')}`.trim();
    if (entries) files[`${directory}/Checkmarks.csv`] = ['Date,Value,Notes', ...entries].join('\n');
  });
  return files;
}

export function buildLoopZip(habits: Habit[], exportDate?: string) {
  return buildZip(buildLoopFiles(habits, exportDate));
}

export function buildDaylioText(moments: Partial<Record<string, string>>[]) {
  const lines = moments.map(
    ({
      date = '2026-11-03',
      time = '09:15',
      mood = 'good',
      activities = '',
      title = '',
      note = '',
    }) => `${date},November 3,Tuesday,${time},${mood},"${activities}","${title}","${note}"`,
  );
  return [DAYLIO_HEADER, ...lines].join('\n');
}

const TICKTICK_HEADER =
  'List Name,Title,Content,Is All Day,Due Date,Repeat,Status,Created Time,Completed Time';

/** `date` is that of an all-day task. `createdAt` and `completedAt` are in UTC. */
export function buildTickTickText(
  tasks: Partial<Record<string, string | number>>[],
  exportDate = '2027-01-07',
) {
  const lines = tasks.map((task) => {
    const { list = 'Inbox', title, note, date, repeat, status = 0, completedAt } = task;
    const { createdAt = '2026-12-01T08:00:00' } = task;
    const times = [createdAt, completedAt].map((time) => time && `${time}+0000`);
    const dueTime = date && `${date}T00:00:00+0000`;
    return [list, title, note, true, dueTime, repeat, status, ...times].join();
  });
  return [`"Date: ${exportDate}+0000"`, '"Version: 7.1"', TICKTICK_HEADER, ...lines].join('\n');
}
