import { listOnThisDay } from './onThisDay';

function listAges(dates) {
  return listOnThisDay(
    dates.map((date) => ({ date })),
    '2027-03-07',
  ).map(({ ageLabel }) => ageLabel);
}

test('lists the two nearest months and then every earlier year', () => {
  expect(listAges(['2024-03-07', '2026-03-07', '2026-11-07', '2026-12-07', '2027-02-07'])).toEqual([
    '1 month ago',
    '3 months ago',
    '1 year ago',
    '3 years ago',
  ]);
});

test('omits the date itself, later dates, other days and other months of earlier years', () => {
  expect(listAges(['2027-03-07', '2027-04-07', '2027-02-08', '2025-12-07'])).toEqual([]);
});
