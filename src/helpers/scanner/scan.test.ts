import { parseQrPayload } from './scan';

const BADGE_TOKEN = `cuspid_${'0a'.repeat(16)}`;

test('a badge token is a badge', () => {
  expect(parseQrPayload(BADGE_TOKEN, 'badge')).toEqual({ kind: 'token', value: BADGE_TOKEN });
});

test.each([
  '',
  'SYD48K2M',
  `${BADGE_TOKEN}0`,
  BADGE_TOKEN.slice(0, -1),
  `https://example.com/${BADGE_TOKEN}`,
])('"%s" is not a badge', (payload) => {
  expect(parseQrPayload(payload, 'badge')).toBeNull();
});

test.each(['', 'SYD48K2', 'bit.ly/a', BADGE_TOKEN])('"%s" is not a venue code', (payload) => {
  expect(parseQrPayload(payload, 'venue')).toBeNull();
});
