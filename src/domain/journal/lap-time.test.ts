import { formatLapGain, formatLapGap, formatLapTime, parseLapTime } from './lap-time';

describe('parseLapTime', () => {
  it.each([
    '1:52.300',
    '1:52.3',
    '1.52.3',
    '1:52,3',
    '1,52,3',
    '01:52.30',
    "1'52.300",
    '112.3',
    '112,3',
    '152300',
    '1523',
  ])('reads %s as 112,300 ms', (text) => {
    expect(parseLapTime(text)).toBe(112_300);
  });

  it.each(['1:52', '1.52', '112'])('reads %s as 112,000 ms', (text) => {
    expect(parseLapTime(text)).toBe(112_000);
  });

  it('reads 48.25 as seconds', () => {
    expect(parseLapTime('48.25')).toBe(48_250);
  });

  it.each(['', 'fast', '1:75.0', '1:5.3', '-1:52', '1e2', '4530', '45300'])(
    'rejects "%s"',
    (text) => {
      expect(parseLapTime(text)).toBeNull();
    },
  );

  it('reads back formatted times across the range', () => {
    const timesMs = Array.from({ length: 5000 }, (_, index) => 30_000 + index * 113);

    expect(timesMs.map((timeMs) => parseLapTime(formatLapTime(timeMs)))).toEqual(timesMs);
  });
});

it.each([
  [48_000, '0:48.000'],
  [124_018, '2:04.018'],
  [119_999.6, '2:00.000'],
])('formats %d ms as %s', (timeMs, expected) => {
  expect(formatLapTime(timeMs)).toBe(expected);
});

it.each([
  [5706, '+5.706'],
  [-594, '−0.594'],
])('formats a gap of %d ms as %s', (gapMs, expected) => {
  expect(formatLapGap(gapMs)).toBe(expected);
});

it.each([
  [6203, '6.2 s'],
  [48, '0.048 s'],
])('formats a gain of %d ms as %s', (gainMs, expected) => {
  expect(formatLapGain(gainMs)).toBe(expected);
});
