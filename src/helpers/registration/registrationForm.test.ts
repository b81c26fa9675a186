import { registrationSchema } from './registrationForm';

const { mobile, firstName, cpdNumber } = registrationSchema.shape;

test.each(['0491 570 156', '0491\u00a0570\u00a0156', '0491-570-156', '+61 491 570 156', '(04) 9157 0156'])(
  'mobile accepts %j',
  (value) => {
    expect(mobile.safeParse(value).success).toBe(true);
  },
);

test.each(['12345', '02 5550 1234', '0491 570 15', ''])('mobile rejects %j', (value) => {
  expect(mobile.safeParse(value).success).toBe(false);
});

test('firstName counts characters, not UTF-16 units', () => {
  expect(firstName.safeParse('𠮷'.repeat(60)).success).toBe(true);
});

test.each(['  ', 'a'.repeat(61)])('firstName rejects %j', (value) => {
  expect(firstName.safeParse(value).success).toBe(false);
});

test.each(['DEN-001', 'A'.repeat(31)])('cpdNumber rejects %j', (value) => {
  expect(cpdNumber.safeParse(value).success).toBe(false);
});
