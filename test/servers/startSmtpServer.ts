import { once } from 'node:events';
import { createServer } from 'node:net';

import { simpleParser } from 'mailparser';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';

import { TEST_SMTP_LOGIN } from '../../dev/testAccounts';

const ALT_NAME_TYPES = { dns: 2, ip: 7 };

/** A self-signed certificate for 127.0.0.1, or only for `hostName` if it is given. */
export const generateCertificate = async (hostName) => {
  const altName = hostName
    ? { type: ALT_NAME_TYPES.dns, value: hostName }
    : { type: ALT_NAME_TYPES.ip, ip: '127.0.0.1' };
  const pems = await generate([{ name: 'commonName', value: hostName ?? 'loopback' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [altName] }],
  });
  return { key: pems.private, cert: pems.cert };
};

/** Starts the `smtp-server` package on loopback. `options` are passed to it. */
export const startSmtpServer = async (options) => {
  const messages = [];
  const logins = [];
  const server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: ({ method, username, password }, session, callback) => {
      logins.push({ method, isSecure: session.secure });
      if (username === TEST_SMTP_LOGIN.user && password === TEST_SMTP_LOGIN.password)
        callback(null, { user: username });
      else callback(new Error(`Invalid password ${password}`));
    },
    onData: async (stream, session, callback) => {
      messages.push({
        ...(await simpleParser(stream)),
        recipients: session.envelope.rcptTo.map(({ address }) => address),
      });
      callback();
    },
    ...options,
  });
  // Tests abort handshakes on purpose, and an 'error' event without a listener throws.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.server.address().port,
    messages,
    logins,
    stopServer: () => new Promise((resolve) => server.close(resolve)),
  };
};

/** A TCP server on loopback, for behaviour that `smtp-server` cannot produce. */
export const startRawServer = async (onConnection) => {
  const server = createServer((socket) => onConnection(socket.on('error', () => undefined).resume()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, stopServer: () => new Promise((resolve) => server.close(resolve)) };
};
