import { TEST_FROM_ADDRESS, TEST_SMTP_LOGIN, TEST_WRONG_SECRET } from '../../../dev/testAccounts';
import { createNodeSocketClient } from '../../../test/servers/createNodeSocketClient';
import { generateCertificate, startRawServer, startSmtpServer } from '../../../test/servers/startSmtpServer';
import { sendNotices, SMTP_SETUP } from '../../../test/support/createPopulatedApp';
import { createTestSection } from '../../../test/support/createTestSection';
import { createSmtpSender } from './createSmtpSender';

const MESSAGE = {
  to: 'ann@example.edu',
  subject: `Anwesenheit für 강누리솔 🎓 ${'long '.repeat(30)}end`,
  body: `Dear Zoë,\n.\n..two dots\n${'x'.repeat(1200)}\nمرحبا`,
};

let certificates;
let server;
beforeAll(async () => {
  certificates = {
    trusted: await generateCertificate(),
    untrusted: await generateCertificate(),
    wrongHost: await generateCertificate('other.example.org'),
  };
});
afterEach(() => server.stopServer());

const createSender = ({ secure = false, password = TEST_SMTP_LOGIN.password, timeoutMs } = {}) =>
  createSmtpSender(
    createNodeSocketClient([certificates.trusted.cert, certificates.wrongHost.cert]),
    { from: TEST_FROM_ADDRESS, host: '127.0.0.1', port: server.port, user: TEST_SMTP_LOGIN.user, password },
    { implicitTlsPorts: secure ? [server.port] : [], timeoutMs },
  );

/** Sends one notice through the services and checks its entry in the e-mail log. */
const expectLoggedFailure = async (senderOptions, expectedError) => {
  const app = await createTestSection();
  app.clients.mailSenderFactory.createSender = () => createSender(senderOptions);
  await app.mailAccountService.saveMailSetup(SMTP_SETUP);
  await sendNotices(app, [app.ann]);
  expect(await app.noticeService.listLogs(app.sectionId)).toMatchObject([
    { result: 'Failed', error: expect.stringMatching(expectedError) },
  ]);
};

describe.each([
  ['implicit TLS', true],
  ['STARTTLS', false],
])('over %s', (_, secure) => {
  test.each(['PLAIN', 'LOGIN'])('delivers the message as written with AUTH %s', async (method) => {
    server = await startSmtpServer({ ...certificates.trusted, secure, authMethods: [method] });
    expect(await createSender({ secure }).send(MESSAGE)).toEqual({ ok: true });
    expect(server.logins).toEqual([{ method, isSecure: true }]);
    expect(server.messages).toMatchObject([
      { subject: MESSAGE.subject, text: MESSAGE.body, from: { text: TEST_FROM_ADDRESS }, recipients: [MESSAGE.to] },
    ]);
  });

  test.each(['untrusted', 'wrongHost'])(
    'withholds the password when the certificate is %s',
    async (certificateName) => {
      server = await startSmtpServer({ ...certificates[certificateName], secure });
      await expectLoggedFailure({ secure }, /certificate/);
      expect(server.logins).toEqual([]);
    },
  );
});

test('withholds the password from a server without STARTTLS', async () => {
  server = await startSmtpServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
  await expectLoggedFailure({}, /does not offer STARTTLS/);
  expect(server.logins).toEqual([]);
});

test('logs a wrong password without the password that the server echoes', async () => {
  server = await startSmtpServer(certificates.trusted);
  await expectLoggedFailure(
    { password: TEST_WRONG_SECRET },
    /refused the user name or password: 535 .*Invalid password \[hidden\]$/,
  );
});

test('logs a refused recipient', async () => {
  server = await startSmtpServer({
    ...certificates.trusted,
    onRcptTo: (_address, _session, callback) => callback(new Error('No such user')),
  });
  await expectLoggedFailure({}, /refused the recipient: 550 .*No such user/);
});

test('logs a stall before the greeting', async () => {
  server = await startRawServer(() => undefined);
  await expectLoggedFailure({ timeoutMs: 100 }, /did not answer in time\.$/);
});

test('a stall after the message says that it may have gone', async () => {
  server = await startSmtpServer({ ...certificates.trusted, onData: (stream) => stream.resume() });
  await expectLoggedFailure({ timeoutMs: 3000 }, /did not answer in time.*may have gone/);
});

test('logs a dropped connection', async () => {
  server = await startRawServer((socket) => socket.on('data', () => socket.end()).write('220 ready\r\n'));
  await expectLoggedFailure({}, /closed the connection/);
});

test('stops when plaintext follows the STARTTLS reply', async () => {
  const replies = ['250-mail\r\n250 STARTTLS\r\n', '220 go ahead\r\n250 AUTH PLAIN\r\n'];
  server = await startRawServer((socket) =>
    socket.on('data', () => socket.write(replies.shift())).write('220 ready\r\n'),
  );
  await expectLoggedFailure({}, /unexpected data before encryption/);
});

test('a subject cannot add a header', async () => {
  server = await startSmtpServer(certificates.trusted);
  await createSender().send({ ...MESSAGE, subject: 'Hi\r\nBcc: eve@example.org' });
  expect(server.messages[0].subject).toBe('Hi Bcc: eve@example.org');
  expect(server.messages[0].bcc).toBeUndefined();
});

test('an address cannot add a command', async () => {
  server = await startSmtpServer(certificates.trusted);
  const result = await createSender().send({ ...MESSAGE, to: 'ann@example.edu>\r\nRCPT TO:<eve@example.org' });
  expect([result.ok, server.messages]).toEqual([false, []]);
});
