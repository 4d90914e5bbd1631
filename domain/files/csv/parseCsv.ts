import Papa, { type ParseStepResult } from 'papaparse';

import { ImportError } from '../ImportError';
import type { Task } from '../task';

const CHUNK_LENGTH = 16_000;

function parseRecords(text: string, delimiter: string): ParseStepResult<string[]>[] {
  const records: ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text, { delimiter, newline: '\n', step: (record) => records.push(record) });
  return records;
}

/** The cells of every row of `text`, whose lines end in LF. Throws on an unclosed quote. */
export function* parseCsv(text: string, delimiter: string): Task<string[][]> {
  const rows: string[][] = [];
  let chunkLength = CHUNK_LENGTH;
  for (let offset = 0; offset < text.length;) {
    // Papa Parse drops a leading byte order mark without counting it in `cursor`.
    if (text[offset] === Papa.BYTE_ORDER_MARK) offset += 1;
    const records = parseRecords(text.slice(offset, offset + chunkLength), delimiter);
    // The chunk may end inside its last record, so the next chunk starts with that record.
    if (offset + chunkLength < text.length) records.pop();

    for (const { data, errors } of records) {
      rows.push(data);
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new ImportError(
          `Row ${rows.length} has a quotation mark that isn’t closed, so the file may be cut short. Save or export it again.`,
        );
      }
    }
    offset += records.at(-1)?.meta.cursor ?? 0;
    chunkLength = records.length > 0 ? CHUNK_LENGTH : 2 * chunkLength;
    yield offset / text.length;
  }
  return rows;
}
