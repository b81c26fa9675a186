import { redactSecrets, redactText } from './redactSecrets';

test.each([
  ['GET https://api.example.com/badges/7K2M48QX', 'GET https://api.example.com/badges/[redacted]'],
  ['Cannot resolve cuspid_0f3a9c1b7d2e4f60', 'Cannot resolve [redacted]'],
  ['Authorization: Bearer abc.def', 'Authorization: Bearer [redacted]'],
  ['{"token":"eyJhbGciOi.eyJzdWIi.c2ln"}', '{"token":"[redacted]"}'],
  ['cuspid://verify?email=jo%40example.com', 'cuspid://verify[redacted]'],
  ["No user zoë.o'shea+cpd@example.com.au found", 'No user [redacted] found'],
  ['Wrong code 012345, or 012 345', 'Wrong code [redacted], or [redacted]'],
])('redacts %s', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

test.each([
  'au.com.cuspid.app@1.0.0+12',
  'at renderRow (app:///index.android.bundle:1:482913)',
  '2027-03-18T09:00:00.123456Z',
  'https://api.example.com/events/0194f1c2-7a10-7c3e-9b1a-123456789012/sessions',
])('keeps %s', (text) => {
  expect(redactText(text)).toBe(text);
});

test('redacts a nested value by its key', () => {
  const payload = { extra: { scans: [{ badgeCode: '7K2M48QX', status_code: 404 }] } };

  expect(redactSecrets(payload)).toEqual({
    extra: { scans: [{ badgeCode: '[redacted]', status_code: 404 }] },
  });
});
