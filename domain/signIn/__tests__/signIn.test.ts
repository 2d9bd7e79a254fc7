import * as fc from 'fast-check';

import { codeSchema, emailSchema } from '../signIn';

test.each([' Ann@Example.com ', '\u200eann@example.com\n', 'ａｎｎ＠example.com'])(
  '%j is ann@example.com',
  (typed) => {
    expect(emailSchema.parse(typed)).toBe('ann@example.com');
  },
);

test.each(["o'neil+rides@mail.example.co.uk", 'ann@xn--bcher-kva.example'])(
  '%s is accepted as it is',
  (address) => {
    expect(emailSchema.parse(address)).toBe(address);
  },
);

test.each([
  '',
  'ann',
  'ann@example',
  'ann lee@example.com',
  'ann@example.com,bo@example.com',
  'ann@example.com\nBcc: bo@example.com',
  `${'a'.repeat(250)}@example.com`,
])('%j is not an address', (typed) => {
  expect(emailSchema.safeParse(typed).error?.issues[0]?.message).toBe('emailInvalid');
});

test('a code is read from any keypad, with any spacing', () => {
  const anyCode = fc.array(fc.nat(9), { minLength: 6, maxLength: 6 });
  const anyZero = fc.constantFrom(...'0０٠۰०');
  const anyGap = fc.constantFrom('', ' ', '-', '\u00a0', '\u200f', '\n');
  fc.assert(
    fc.property(anyCode, anyZero, anyGap, (digits, zero, gap) => {
      const typed = digits.map((digit) => String.fromCharCode(zero.charCodeAt(0) + digit) + gap);
      expect(codeSchema.parse(typed.join(''))).toBe(digits.join(''));
    }),
    { seed: 1 },
  );
});

test.each(['', '12345', '1234567', '12345o', '1'.repeat(100)])('%j is not a code', (typed) => {
  expect(codeSchema.safeParse(typed).error?.issues[0]?.message).toBe('codeInvalid');
});
