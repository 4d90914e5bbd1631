import { formatList } from '../text/text';

/** Stands for an added or removed row in a list of fields. */
export const ROW_SET_FIELD = 'row_set';

/** Fields of one group change together, so one label stands for each group. */
const FIELD_LABELS: Record<string, string> = {
  title: 'title',
  date: 'date or repeat',
  start_time: 'time',
  due_date: 'schedule',
  freq_type: 'frequency',
  start_date: 'start or end',
  daily_amount: 'daily amount',
  [ROW_SET_FIELD]: 'set of dates',
  note: 'note',
  body: 'text',
  mood: 'mood',
  amount: 'amount',
  location: 'place',
  remind_min: 'reminder',
  second_remind_min: 'second reminder',
  priority: 'priority',
  checklist: 'checklist',
  goal_id: 'goal',
  list_id: 'list',
  duration_min: 'length',
  done: 'status',
};

function describeFields(fields: readonly string[]): string {
  const labels = Object.entries(FIELD_LABELS)
    .filter(([field]) => fields.includes(field))
    .filter(([field]) => !(field === 'remind_min' && fields.includes('due_date')))
    .map(([, label]) => label);
  return formatList(labels) || 'version';
}

/** The preview's reason for an item that takes `changedFields` from a file, but not `keptFields`. */
export function describeMerge(
  changedFields: readonly string[],
  keptFields: readonly string[],
): string {
  const sentences = [
    changedFields.length > 0 && `The file has a different ${describeFields(changedFields)}.`,
    keptFields.length > 0 && `It keeps the ${describeFields(keptFields)} that it has here.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
