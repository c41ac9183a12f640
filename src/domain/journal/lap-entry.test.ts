import { parseLapEntry } from './lap-entry';

it.each([
  '1:52.300\r\n1:50.100\r\n',
  '\u{FEFF} 1:52.3\t1:50.1 ',
  '1:52.3,1:50.1',
  '1:52,3, 1:50,1',
  '1:52,3;1:50,1',
  '112.3,110.1',
  '1: 52.3 1 : 50.1',
  'Lap 1: 1:52.300\nLap 2: 1:50.100',
  '1. 1:52.300 2. 1:50.100',
])('reads the list %j', (text) => {
  expect(parseLapEntry(text, 0)).toEqual({ timesMs: [112_300, 110_100] });
});

it('reads blank text as no laps', () => {
  expect(parseLapEntry('  ', 0)).toEqual({ timesMs: [] });
});

it('accepts both limits', () => {
  expect(parseLapEntry('30 10:00.000', 0)).toEqual({ timesMs: [30_000, 600_000] });
});

it.each([
  ['29.999', 'A lap takes from 30 seconds to 10 minutes, and “29.999” is 0:29.999.'],
  ['10.00.001', 'A lap takes from 30 seconds to 10 minutes, and “10.00.001” is 10:00.001.'],
  ['1:52.3 pit 1:50.1', '“pit” isn’t a lap time. Type it like 1.52.3 or 152300.'],
])('rejects all of "%s" and names the cause', (text, error) => {
  expect(parseLapEntry(text, 0)).toEqual({ timesMs: [], error });
});

it('rejects the 501st lap', () => {
  expect(parseLapEntry('1:52.3', 500).error).toBe('A session holds up to 500 laps.');
});

it('rejects text that is too long for 500 laps', () => {
  expect(parseLapEntry('1'.repeat(100_000), 0).error).toBe('A session holds up to 500 laps.');
});
