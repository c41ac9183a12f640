import {
  addCalendarDays,
  formatCalendarDate,
  formatHour,
  formatTimeOfDay,
  getInstantMs,
  getLocalTime,
  isTimeZoneSupported,
} from './local-time';

describe('getLocalTime', () => {
  it.each([
    ['America/Los_Angeles', { date: '2027-05-07', minuteOfDay: 1410 }],
    ['America/Denver', { date: '2027-05-08', minuteOfDay: 30 }],
    ['America/Phoenix', { date: '2027-05-07', minuteOfDay: 1410 }],
    ['Asia/Kolkata', { date: '2027-05-08', minuteOfDay: 720 }],
  ])('reads one instant in %s', (timeZone, expected) => {
    expect(getLocalTime(Date.parse('2027-05-08T06:30:00Z'), timeZone)).toEqual(expected);
  });

  it("uses the phone's time zone in place of an unknown one", () => {
    const instantMs = new Date(2027, 4, 8, 9, 15).getTime();

    expect(getLocalTime(instantMs, 'Mars/Olympus_Mons')).toEqual({
      date: '2027-05-08',
      minuteOfDay: 555,
    });
  });
});

describe('getInstantMs', () => {
  it.each([
    ['2027-03-13', '2027-03-13T16:00:00Z'],
    ['2027-03-14', '2027-03-14T15:00:00Z'],
    ['2027-11-07', '2027-11-07T16:00:00Z'],
  ])('finds 8 AM Pacific on %s, around a daylight saving change', (date, expected) => {
    expect(getInstantMs({ date, minuteOfDay: 480 }, 'America/Los_Angeles')).toBe(
      Date.parse(expected),
    );
  });
});

it('rejects an unknown time zone', () => {
  expect(isTimeZoneSupported('Mars/Olympus_Mons')).toBe(false);
});

it('adds days across the end of a year', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('formats a calendar date without shifting it', () => {
  expect(formatCalendarDate('2027-05-08')).toBe('Sat, May 8');
});

it.each([
  [5, '12:05 AM'],
  [545, '9:05 AM'],
  [720, '12:00 PM'],
  [1020, '5:00 PM'],
])('formats minute %d as %s', (minuteOfDay, expected) => {
  expect(formatTimeOfDay(minuteOfDay)).toBe(expected);
});

it('formats an hour without minutes', () => {
  expect(formatHour(14)).toBe('2 PM');
});
