import { formatList } from './format-list';

it.each([
  [[], ''],
  [['exhaust'], 'exhaust'],
  [['exhaust', 'wheels'], 'exhaust and wheels'],
  [['exhaust', 'wheels', 'swingarm'], 'exhaust, wheels and swingarm'],
])('formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
