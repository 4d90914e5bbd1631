import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { buildCalendarText, buildVevent } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildZip } from '../../../test/support/trackerFiles';

/** The offset of the unpacked size within an entry of the central directory. */
const SIZE_OFFSET = 24;

function buildCalendar(...titles) {
  return buildCalendarText(
    ...titles.map((title) => buildVevent(`UID:${title}`, `SUMMARY:${title}`, 'DTSTART:20270301')),
  );
}

function importTitles(content) {
  return new ImportAccount()
    .importFile(content)
    .events.map(({ title }) => title)
    .sort();
}

function buildZipWithDeclaredSize(size, level = 6) {
  const zip = Buffer.from(zipSync({ 'home.ics': strToU8(buildCalendar('Choir')) }, { level }));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + SIZE_OFFSET);
  return zip;
}

test('imports every calendar in a zip, and a shared event once', () => {
  const zip = buildZip({
    'ada@example.com.ics': buildCalendar('Choir', 'Dentist'),
    'Takeout/Calendar/Família.ics': buildCalendar('Choir', 'Picnic'),
    'Takeout/archive_browser.html': '<html></html>',
  });
  expect(importTitles(zip)).toEqual(['Choir', 'Dentist', 'Picnic']);
});

test('reads a streamed zip, whose entries state their sizes after their data', () => {
  const titles = Array.from({ length: 600 }, (_, index) => `Lesson ${index}`);
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('school.ics');
  zip.add(entry);
  entry.push(strToU8(buildCalendar(...titles)), true);
  zip.end();
  expect(importTitles(Buffer.concat(chunks))).toEqual(titles.sort());
});

test('reads a zip that holds one table', () => {
  const { todos } = new ImportAccount().importFile(buildZip({ 'tasks.csv': 'Title\nCall' }));
  expect(todos).toMatchObject([{ title: 'Call' }]);
});

test.each([0, 6])('no flipped bit in a zip of level %i changes what is imported', (level) => {
  const zip = zipSync({ 'home.ics': strToU8(buildCalendar('Choir')) }, { level });
  const outcomes = [...zip.keys()].map((index) => {
    try {
      return importTitles(zip.with(index, zip[index] ^ 1)).join();
    } catch (error) {
      return error.constructor.name;
    }
  });
  expect(new Set(outcomes)).toEqual(new Set(['Choir', 'ImportError']));
});

test.each([
  ['a truncated zip', buildZip({ 'home.ics': buildCalendar('Choir') }).slice(0, 90), 'cut short'],
  ['an entry above the limit', buildZipWithDeclaredSize(9e8, 0), 'Unzipped, this file is 900 MB'],
  ['an entry that understates its size', buildZipWithDeclaredSize(20), 'damaged'],
  ['an entry that overstates its size', buildZipWithDeclaredSize(9000), 'damaged'],
  ['a zip of several tables', buildZip({ 'a.csv': 'Title', 'b.csv': 'Title' }), 'one at a time'],
  ['a zip of other files', buildZip({ 'letter.txt': 'Hello' }), 'isn’t a kind of file'],
  ['an empty zip', buildZip({}), 'isn’t a kind of file'],
  ['a workbook without its extension', buildZip({ 'xl/workbook.xml': '<a/>' }), 'workbook'],
])('rejects %s and names the cause', (_, content, message) => {
  expect(() => new ImportAccount().planFile(content)).toThrow(message);
});
