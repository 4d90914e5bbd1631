import { groupBy, sumBy } from '../../collections';
import type { Instant } from '../../dates/instant';
import type { LocalDate } from '../../dates/localDate';
import type { LocalTime } from '../../dates/localTime';
import { appendMoment, getExcerpt } from '../../diary/body';
import { deriveId } from '../../records/ids';
import { getLaterStamp } from '../../sync/stamps';
import { compareStrings } from '../../text/text';
import { parseDateCell, parseTimeCell, type DateSettings } from '../csv/dateCells';
import type { Table, TableRow } from '../csv/table';
import { convertHtmlToText } from '../htmlText';
import { ImportError } from '../ImportError';
import { planItem, skipItem } from '../planItem';
import { mapItems, runSubtask, type Task } from '../task';
import type { ImportPlan, PlanContext, PlanItem } from '../types';
import { findMood, listMoodQuestions, saveMoods } from './moodNames';

/** One row of the file. `time` is empty if it cannot be read. */
type Moment = { date: LocalDate; time: LocalTime; moodName: string; paragraph: string };

function splitNames(cell = ''): string[] {
  return cell.split('|').flatMap((name) => name.trim() || []);
}

/** The time stays as the file spells it, so that every device imports the same text. */
function writeParagraph(row: TableRow): string {
  const tags = [row.mood, splitNames(row.activities).join(', '), splitNames(row.scales).join(', ')];
  const note = convertHtmlToText([row.note, ...row.surplus].join(',')).trim();
  const text = [row.noteTitle, note, tags.filter(Boolean).join(' · ')].filter(Boolean).join('\n');
  return row.time ? appendMoment('', row.time) + text : text;
}

function readMoment(row: TableRow, settings: DateSettings): Moment | null {
  const date = parseDateCell(row.fullDate ?? '', { ...settings, latestDate: settings.today })?.date;
  if (!date) return null;
  const time = parseTimeCell(row.time ?? '') ?? '';
  return { date, time, moodName: row.mood ?? '', paragraph: writeParagraph(row) };
}

function getAverageMood(moments: readonly Moment[], context: PlanContext): number | null {
  const moods = moments.flatMap(({ moodName }) => findMood(moodName, context) ?? []);
  return moods.length > 0 ? Math.round(sumBy(moods, (mood) => mood) / moods.length) : null;
}

function planDay(
  [date, moments]: [LocalDate, Moment[]],
  modifiedAt: Instant,
  context: PlanContext,
): PlanItem {
  // The file lists the newest first, also within one minute.
  const body = [...moments]
    .reverse()
    .sort((left, right) => compareStrings(left.time, right.time))
    .map(({ paragraph }) => paragraph)
    .join('\n\n');
  const id = deriveId(context.userId, date);
  const table = 'diary_entries';
  const key = `daylio:${date}`;
  const item = planItem(
    {
      key,
      id,
      label: { table, title: getExcerpt(body), date },
      rows: [{ table, fields: { id, date, body, mood: getAverageMood(moments, context) } }],
      adaptations: new Set(),
      modifiedAt,
      isAdditive: true,
    },
    context,
  );
  if (item.outcome !== 'changed' || context.account.findSource(key)) return item;
  const moodRemark = item.isConflict ? ' Their moods differ.' : '';
  return { ...item, reason: `It is added to the entry that this day has.${moodRemark}` };
}

function skipRow(row: TableRow): PlanItem {
  const title = getExcerpt(writeParagraph(row)) || 'Untitled';
  const reason = row.fullDate ? `Its date, “${row.fullDate}”, can’t be read.` : 'It has no date.';
  return skipItem({ table: 'diary_entries', title, date: null }, reason);
}

/** Plans one diary entry for each day of Daylio's CSV export. */
export function* planDaylio(
  { rows }: Table,
  settings: DateSettings,
  context: PlanContext,
): Task<ImportPlan> {
  const reading = mapItems(rows, (row) => readMoment(row, settings));
  const rowMoments = yield* runSubtask(0, 0.3, reading);
  const moments = rowMoments.filter((moment) => moment !== null);
  if (moments.length === 0) throw new ImportError('This Daylio export has no dated entries in it.');

  // The latest moment orders two exports, so that an older one does not undo a newer one.
  const modifiedAt = moments
    .map(({ date, time }) => `${date}T${time || '00:00'}:00.000Z`)
    .reduce(getLaterStamp);
  const days = [...groupBy(moments, ({ date }) => date)];
  const planning = mapItems(days, (day) => planDay(day, modifiedAt, context));
  const dayItems = yield* runSubtask(0.3, 1, planning);
  const skippedItems = rows.filter((_, index) => !rowMoments[index]).map(skipRow);

  const moodNames = moments.map(({ moodName }) => moodName);
  const moodQuestions = listMoodQuestions(moodNames, context);
  return {
    format: 'daylio',
    items: [...dayItems, ...skippedItems],
    mutations: saveMoods(moodQuestions, context),
    notices: [],
    ambiguousDate: null,
    moodQuestions,
  };
}
