import { formatPhoneNumber } from './formatPhoneNumber';

it.each([
  ['+41 22 546 59 77', '022\u00a0546\u00a059\u00a077'],
  ['+41225465977', '022\u00a0546\u00a059\u00a077'],
  ['145', '145'],
  ['+33 4 50 39 86 86', '+33\u00a04\u00a050\u00a039\u00a086\u00a086'],
])('formats %s as %s', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});
