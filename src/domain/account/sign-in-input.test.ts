import { emailInputSchema, extractCodeDigits } from './sign-in-input';

it.each([' Rider@Example.com ', 'rider @example. com', 'RIDER@EXAMPLE.COM\n'])(
  'reads %j as one address',
  (text) => {
    expect(emailInputSchema.parse(text)).toBe('rider@example.com');
  },
);

it.each([
  '',
  'rider',
  'rider@example',
  'rider@example,com',
  'a@b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address %j', (text) => {
  expect(emailInputSchema.safeParse(text).success).toBe(false);
});

it.each([
  ['04', '04'],
  ['042917', '042917'],
  [' 042 917 ', '042917'],
  ['042-917', '042917'],
  ['0429171', '042917'],
  ['For 10 minutes, your code is 042917.', '042917'],
])('reads the code text %j as %s', (text, expectedDigits) => {
  expect(extractCodeDigits(text)).toBe(expectedDigits);
});
