import fc from 'fast-check';

import { createReplyReader } from './createReplyReader';

const TEXT = '250-mail.example.edu\r\n250-AUTH PLAIN 250 LOGIN\r\n250 STARTTLS\r\n';

test('assembles a multi-line reply however it is split', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(TEXT.length)), async (splitIndexes) => {
      const reader = createReplyReader(1000);
      const reply = reader.readReply();
      const boundaries = [0, ...splitIndexes.sort((left, right) => left - right)];
      boundaries.forEach((start, index) => reader.onData(TEXT.slice(start, boundaries[index + 1])));
      expect(await reply).toEqual({ code: 250, lines: ['mail.example.edu', 'AUTH PLAIN 250 LOGIN', 'STARTTLS'] });
    }),
  ));

test('returns a reply that arrived just before the connection closed', async () => {
  const reader = createReplyReader(1000);
  reader.onData('421 Too busy\r\n');
  reader.onClose();
  expect(await reader.readReply()).toEqual({ code: 421, lines: ['Too busy'] });
});

test('rejects a reply that never ends', async () => {
  const reader = createReplyReader(1000);
  reader.onData('250-x\r\n'.repeat(10_000));
  await expect(reader.readReply()).rejects.toThrow('does not answer like a mail server');
});
