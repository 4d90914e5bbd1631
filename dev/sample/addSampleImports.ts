import { listBatches } from '@domain/files/batches';
import { planImport } from '@domain/files/planImport';
import type { Task } from '@domain/files/task';
import type { Row } from '@domain/records/types';

import type { AccountBuilder } from './AccountBuilder';

const CLUB_RUNS = { 'Club run: the river loop': 10, 'Club run: hill repeats': 24 };

/** They precede the sample's own diary, so the import only adds rows. */
const DAYLIO_MOMENTS = [
  { offset: -404, time: '08:10', mood: 'meh', note: 'Out of breath on the station stairs.' },
  { offset: -404, time: '21:30', mood: 'good', note: 'Found my old trainers in the loft.' },
  { offset: -402, time: '19:05', mood: 'rad', note: 'Once round the block without stopping.' },
];

type SampleFile = { name: string; lines: string[] };

function buildCalendarFile(builder: AccountBuilder): SampleFile {
  const lines = Object.entries(CLUB_RUNS).flatMap(([title, offset]) => [
    'BEGIN:VEVENT',
    `UID:run-${offset}@example.com`,
    `SUMMARY:${title}`,
    `DTSTART:${builder.getDate(offset).replaceAll('-', '')}T070000`,
    'DURATION:PT1H',
    'END:VEVENT',
  ]);
  return { name: 'running-club.ics', lines: ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'] };
}

function buildDaylioFile(builder: AccountBuilder): SampleFile {
  const header = 'full_date,date,weekday,time,mood,activities,note_title,note';
  const lines = DAYLIO_MOMENTS.map(
    ({ offset, time, mood, note }) => `${builder.getDate(offset)},,,${time},${mood},,,${note}`,
  );
  return { name: 'daylio_export.csv', lines: [header, ...lines] };
}

function* importFile(builder: AccountBuilder, file: SampleFile, dayOffset: number): Task<void> {
  const context = {
    userId: builder.options.userId,
    rows: builder.rows,
    now: builder.getInstant(dayOffset),
    today: builder.getDate(dayOffset),
    timeZone: 'UTC',
    dateOrder: null,
    prefersFile: false,
  };
  const bytes = new TextEncoder().encode(file.lines.join('\r\n'));
  const plan = yield* planImport({ name: file.name, bytes }, context);
  const request = { importId: builder.random.nextId(), fileName: file.name, appliesChanges: false };
  const batches = yield* listBatches(plan, request, context);
  for (const mutation of batches.flatMap(({ mutations }) => mutations)) {
    const rows: Row[] = builder.rows[mutation.table];
    if ('row' in mutation) rows.push(mutation.row);
  }
}

/** Runs two files through the app's importer, so that each is a recent import with a working Undo. */
export function addSampleImports(builder: AccountBuilder): void {
  // Iterating a task runs it to its end.
  Array.from(importFile(builder, buildDaylioFile(builder), -9));
  Array.from(importFile(builder, buildCalendarFile(builder), -2));
}
