import { Platform } from 'react-native';

import { TEST_FROM_ADDRESS, TEST_SMTP_LOGIN } from '../../../dev/testAccounts';
import { emitSocketEvent, socketCalls } from '../../../test/nativeModules/tcpSockets';
import { waitMilliseconds } from '../../entities/progress';
import { createMailSenderFactory } from '../mail/createMailSenderFactory';
import { createSocketClient } from './createSocketClient';

const STARTTLS_REPLIES = ['220 ready', '250-mail\r\n250 STARTTLS', '220 go ahead'];
const DELIVERY_REPLIES = ['250-mail\r\n250 AUTH PLAIN', '235 ok', '250 ok', '250 ok', '354 go ahead', '250 queued'];
const DELIVERY_CALLS = 'AUTH MAIL RCPT DATA From: QUIT destroy';

beforeEach(() => socketCalls.splice(0));
afterEach(() => jest.restoreAllMocks());

const startSending = (port) => {
  const account = { provider: 'SMTP', from: TEST_FROM_ADDRESS, host: 'smtp.example.edu', port, ...TEST_SMTP_LOGIN };
  return createMailSenderFactory(createSocketClient())
    .createSender(account)
    .send({ to: 'ann@example.edu', subject: 'Hi', body: 'Hello' });
};

const connectAndReply = async (replies) => {
  emitSocketEvent('connect', { connection: {} });
  for (const reply of replies) {
    emitSocketEvent('data', { data: Buffer.from(`${reply}\r\n`).toString('base64') });
    await waitMilliseconds(0);
  }
};

/** Lists the native methods called, with each write shown as its first word. */
const formatCalls = () =>
  socketCalls
    .map(({ method, args }) => (method === 'write' ? Buffer.from(args[0], 'base64').toString().split(/\s/)[0] : method))
    .join(' ');

test.each([
  ['ios', `connect EHLO pause STARTTLS startTLS resume EHLO ${DELIVERY_CALLS}`],
  ['android', `connect EHLO STARTTLS startTLS EHLO ${DELIVERY_CALLS}`],
])('STARTTLS on %s calls the native module in order', async (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const result = startSending(587);
  await connectAndReply([...STARTTLS_REPLIES, ...DELIVERY_REPLIES]);
  expect([await result, formatCalls()]).toEqual([{ ok: true }, expectedCalls]);
});

test('port 465 requests TLS before connecting', async () => {
  const result = startSending(465);
  await connectAndReply(['220 ready', ...DELIVERY_REPLIES]);
  expect([await result, formatCalls()]).toEqual([{ ok: true }, `startTLS connect EHLO ${DELIVERY_CALLS}`]);
});

test('passes no option that weakens verification', () => {
  createSocketClient().openConnection(
    { host: 'smtp.example.edu', port: 465, useTls: true },
    { onData: jest.fn(), onClose: jest.fn() },
  );
  expect(socketCalls[0].args).toEqual([{ host: 'smtp.example.edu', port: 465, connectTimeout: 15_000 }]);
});

test('a failed handshake ends the session before the password is written', async () => {
  const result = startSending(587);
  await connectAndReply(STARTTLS_REPLIES);
  emitSocketEvent('error', { error: 'The certificate does not match the host name' });
  expect((await result).error).toContain('certificate does not match');
  expect(formatCalls()).not.toContain('AUTH');
});

test('reports a failure to connect', async () => {
  const result = startSending(465);
  emitSocketEvent('error', { error: 'Connection refused' });
  expect((await result).error).toContain('Connection refused');
});

test('does not write after the server has closed the connection', () => {
  const connection = createSocketClient().openConnection(
    { host: 'smtp.example.edu', port: 587 },
    { onData: jest.fn(), onClose: jest.fn() },
  );
  emitSocketEvent('connect', { connection: {} });
  emitSocketEvent('end');
  connection.writeText('QUIT\r\n');
  expect(formatCalls()).toBe('connect end');
});
