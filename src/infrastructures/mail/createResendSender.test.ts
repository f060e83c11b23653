import { TEST_FROM_ADDRESS, TEST_RESEND_API_KEY, TEST_WRONG_SECRET } from '../../../dev/testAccounts';
import { startResendServer } from '../../../test/servers/startResendServer';
import { createResendSender } from './createResendSender';

const MESSAGE = { to: 'ann@example.edu', subject: 'Für Ann', body: 'Dear 林,\nhello' };

let server;
afterEach(() => server.stopServer());

const createSender = async ({ createReply, apiKey = TEST_RESEND_API_KEY, timeoutMs } = {}) => {
  server = await startResendServer(createReply);
  return createResendSender(
    { from: TEST_FROM_ADDRESS, apiKey },
    { baseUrl: `http://127.0.0.1:${server.port}`, timeoutMs },
  );
};

test('posts the documented fields', async () => {
  expect(await (await createSender()).send(MESSAGE)).toEqual({ ok: true });
  expect(server.requests).toMatchObject([
    {
      body: { from: TEST_FROM_ADDRESS, to: MESSAGE.to, subject: MESSAGE.subject, text: MESSAGE.body },
      headers: { 'user-agent': 'Rowcall' },
    },
  ]);
});

test('reports the provider’s own error text without retrying', async () => {
  const sender = await createSender({ apiKey: TEST_WRONG_SECRET });
  expect(await sender.send(MESSAGE)).toEqual({ ok: false, error: 'Resend answered 401: API key is invalid' });
  expect(server.requests).toHaveLength(1);
});

test.each([
  [403, 'error code: 1010', 'Resend answered 403: error code: 1010'],
  [502, '<html><h1>Bad gateway</h1></html>', 'Resend answered 502: Bad gateway'],
  [200, '{}', 'Resend answered 200: no details'],
  [400, `{"message":"Bad key ${TEST_RESEND_API_KEY}"}`, 'Resend answered 400: Bad key [hidden]'],
])('reports the reply %d %s as a failure', async (status, body, error) => {
  const sender = await createSender({ createReply: () => [status, body] });
  expect(await sender.send(MESSAGE)).toEqual({ ok: false, error });
});

test('a timeout says that the message may have gone', async () => {
  const sender = await createSender({ createReply: () => null, timeoutMs: 100 });
  expect((await sender.send(MESSAGE)).error).toMatch(/did not answer in time.*may have gone/);
});

test('a refused connection is a failure', async () => {
  const sender = await createSender();
  server.stopServer();
  expect((await sender.send(MESSAGE)).error).toMatch(/connection to Resend failed/);
});

test('sends at most two requests a second', async () => {
  const sender = await createSender();
  await Promise.all([sender.send(MESSAGE), sender.send(MESSAGE)]);
  expect(server.requests[1].receivedAtMs - server.requests[0].receivedAtMs).toBeGreaterThan(500);
});
