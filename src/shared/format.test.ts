function loadFormat(languageTag = 'en-GB', uses24hourClock = null) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag }],
    getCalendars: () => [{ uses24hourClock }],
  }));
  return jest.requireActual('./format');
}

describe('dates', () => {
  test.each([
    ['en-GB', '21 Mar'],
    ['en-US', 'Mar 21'],
  ])('follows the field order of %s', (languageTag, expected) => {
    expect(loadFormat(languageTag).formatShortDate('2027-03-21', '2027-01-07')).toBe(expected);
  });

  test.each([
    ['2027-01-05', '2027-03-21', '5 Jan – 21 Mar'],
    ['2026-10-05', '2027-03-21', '5 Oct 2026 – 21 Mar 2027'],
    ['2027-01-05', '2028-01-05', '5 Jan 2027 – 5 Jan 2028'],
    ['2026-01-05', '2026-03-21', '5 Jan 2026 – 21 Mar 2026'],
  ])('formats the range from %s to %s as %s in 2027', (start, end, expected) => {
    expect(loadFormat().formatDateRange(start, end, '2027-01-07')).toBe(expected);
  });

  test.each([
    ['2026-12-31', 'Yesterday'],
    ['2027-01-01', 'Today'],
    ['2027-01-02', 'Tomorrow'],
    ['2027-01-03', 'Sun 3 Jan'],
  ])('names %s relative to 1 January', (date, expected) => {
    expect(loadFormat().formatRelativeDay(date, '2027-01-01')).toBe(expected);
  });

  test('keeps the Gregorian year in a locale with another default calendar', () => {
    expect(loadFormat('th-TH').formatMonthYear('2027-01')).toContain('2027');
  });

  test.each(['th-TH', 'en-US-u-ca-buddhist'])(
    'keeps the Gregorian year in %s where the calendar option is ignored',
    (languageTag) => {
      const { DateTimeFormat } = Intl;
      const spy = jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation(
          (locale, options) => new DateTimeFormat(locale, { ...options, calendar: undefined }),
        );
      const text = loadFormat(languageTag).formatMonthYear('2027-01');
      spy.mockRestore();

      expect(text).toContain('2027');
    },
  );

  test('names weekday 0 Sunday', () => {
    expect(loadFormat().formatWeekdayName(0)).toBe('Sunday');
  });
});

describe('times', () => {
  test('uses the clock of the locale by default', () => {
    expect(loadFormat('en-US').formatTime('15:30')).toMatch(/^3:30\sPM$/);
  });

  test('prefers the 24-hour setting of the device', () => {
    expect(loadFormat('en-US', true).formatTime('00:05')).toBe('00:05');
  });

  test('prefers the 12-hour setting of the device', () => {
    expect(loadFormat('en-GB', false).formatTime('12:05')).toMatch(/^12:05\spm$/);
  });

  test.each([
    [0, '0 min'],
    [60, '1 h'],
    [90, '1 h 30 min'],
    [2880, '2 days'],
  ])('formats a duration of %d minutes', (minutes, expected) => {
    expect(loadFormat().formatDuration(minutes)).toBe(expected);
  });
});
