import { securityCodeSchema } from './security-code';

it.each([
  ['123456', 123_456],
  [' 123 456 ', 123_456],
  ['0042', 42],
])('reads %p as %i', (text, code) => {
  expect(securityCodeSchema.parse(text)).toBe(code);
});

it.each([
  ['', 'Enter the code, using digits only.'],
  ['12a4', 'Enter the code, using digits only.'],
  ['4294967296', 'That code is too long.'],
])('refuses %p', (text, message) => {
  expect(securityCodeSchema.safeParse(text).error.issues[0].message).toBe(message);
});
