import { getDayHeading } from './dayHeading';

describe('getDayHeading', () => {
  test.each([
    ['2027-02-04', '00:30', 'Good evening'],
    ['2027-02-04', '04:00', 'Good morning'],
    ['2027-02-04', '12:00', 'Good afternoon'],
    ['2027-02-04', '18:00', 'Good evening'],
    ['2027-02-03', '09:00', 'Yesterday'],
    ['2027-02-05', '09:00', 'Tomorrow'],
    ['2027-02-02', '09:00', 'Looking back'],
    ['2027-02-06', '09:00', 'Looking ahead'],
  ])('for %s at %s is "%s"', (date, time, expected) => {
    expect(getDayHeading(date, '2027-02-04', time)).toBe(expected);
  });
});
