import { formatQrPayload, parseQrPayload } from './qrCode';

it('formats a code as dogapp:friend:{userId}:{nonce}', () => {
  expect(formatQrPayload({ userId: 'leo', nonce: 'a1b2' })).toBe('dogapp:friend:leo:a1b2');
});

it('parses the user id and the nonce', () => {
  expect(parseQrPayload('dogapp:friend:leo:a1b2')).toEqual({ userId: 'leo', nonce: 'a1b2' });
});

it.each([
  '',
  'https://example.org',
  'dogapp:friend:leo',
  'dogapp:friend:leo:',
  'dogapp:friend:leo:a1b2:extra',
  'dogapp:friend:users/leo:a1b2',
  'dogapp:friend:leo_ines:a1b2',
  'dogapp:friend:leo:a1b2\n',
])('rejects the payload %j', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});
