import type { SocketClient, SocketTarget } from '../../clients/socketClient';
import { createReplyReader, type SmtpReply } from './createReplyReader';
import { getErrorText, UNCERTAIN_DELIVERY_NOTE } from './failures';
import { encodeBase64Text } from './mimeMessage';

/** The methods must be called in this order. Each rejects with a message for the user. */
type SmtpSession = {
  /** Resolves with the server's extensions, as announced over verified TLS. */
  establishTls: () => Promise<string[]>;
  authenticateUser: (extensions: string[], user: string, password: string) => Promise<void>;
  transferMessage: (from: string, to: string, mimeMessage: string) => Promise<void>;
  closeSession: () => void;
};

export const encodePlainCredentials = (user: string, password: string): string =>
  encodeBase64Text(`\0${user}\0${password}`);

/** A reply is accepted if its first digit equals `expectedClass`. */
const assertAccepted = ({ code, lines }: SmtpReply, expectedClass: 2 | 3, subject: string): void => {
  if (Math.floor(code / 100) !== expectedClass)
    throw new Error(`The mail server refused ${subject}: ${code} ${lines.join(' ')}`);
};

export const openSmtpSession = (socketClient: SocketClient, target: SocketTarget, timeoutMs: number): SmtpSession => {
  const reader = createReplyReader(timeoutMs);
  const connection = socketClient.openConnection(target, reader);

  const sendCommand = async (command: string, expectedClass: 2 | 3, subject: string): Promise<string[]> => {
    connection.writeText(`${command}\r\n`);
    const reply = await reader.readReply();
    assertAccepted(reply, expectedClass, subject);
    return reply.lines;
  };

  // A phone has no host name, so it identifies itself with an address literal.
  const requestExtensions = async (): Promise<string[]> => {
    const lines = await sendCommand('EHLO [127.0.0.1]', 2, 'the connection');
    return lines.slice(1).map((line) => line.trim().toUpperCase());
  };

  return {
    establishTls: async () => {
      assertAccepted(await reader.readReply(), 2, 'the connection');
      const extensions = await requestExtensions();
      if (target.useTls) return extensions;
      if (!extensions.includes('STARTTLS')) {
        throw new Error(
          'The mail server does not offer STARTTLS on this port, so your password was not sent. Try port 465 or 587.',
        );
      }
      connection.prepareTlsUpgrade();
      await sendCommand('STARTTLS', 2, 'to encrypt the connection with STARTTLS');
      // Unread plaintext would be taken for a reply received over TLS.
      if (reader.hasUnreadData())
        throw new Error('The mail server sent unexpected data before encryption, so your password was not sent.');
      connection.upgradeToTls();
      return requestExtensions();
    },

    authenticateUser: async (extensions, user, password) => {
      const subject = 'the user name or password';
      const mechanisms = extensions.filter((line) => line.startsWith('AUTH')).flatMap((line) => line.split(/[ =]/));
      if (mechanisms.includes('PLAIN')) {
        await sendCommand(`AUTH PLAIN ${encodePlainCredentials(user, password)}`, 2, subject);
      } else if (mechanisms.includes('LOGIN')) {
        await sendCommand('AUTH LOGIN', 3, subject);
        await sendCommand(encodeBase64Text(user), 3, subject);
        await sendCommand(encodeBase64Text(password), 2, subject);
      } else {
        throw new Error('The mail server does not accept a sign-in with a password (AUTH PLAIN or LOGIN).');
      }
    },

    transferMessage: async (from, to, mimeMessage) => {
      await sendCommand(`MAIL FROM:<${from}>`, 2, 'the sender address');
      await sendCommand(`RCPT TO:<${to}>`, 2, 'the recipient');
      await sendCommand('DATA', 3, 'the message');
      connection.writeText(`${mimeMessage.replace(/^\./gm, '..')}\r\n.\r\n`);
      const reply = await reader.readReply().catch((error: unknown) => {
        throw new Error(`${getErrorText(error)} ${UNCERTAIN_DELIVERY_NOTE}`);
      });
      assertAccepted(reply, 2, 'the message');
      // The message is accepted, so the reply to QUIT is not awaited.
      connection.writeText('QUIT\r\n');
    },

    closeSession: connection.closeConnection,
  };
};
