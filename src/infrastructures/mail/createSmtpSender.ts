import type { MailMessage, MailSender, SmtpAccount } from '../../clients/mailSender';
import type { SocketClient } from '../../clients/socketClient';
import { createFailure, DEFAULT_TIMEOUT_MS, getErrorText } from './failures';
import { buildMimeMessage, encodeBase64Text } from './mimeMessage';
import { encodePlainCredentials, openSmtpSession } from './openSmtpSession';

/** `implicitTlsPorts` speak TLS from the first byte. Every other port must offer STARTTLS. */
type Options = { implicitTlsPorts?: number[]; timeoutMs?: number };

/** Opens one connection per message. */
export const createSmtpSender = (
  socketClient: SocketClient,
  { from, host, port, user, password }: SmtpAccount,
  { implicitTlsPorts = [465, 2465], timeoutMs = DEFAULT_TIMEOUT_MS }: Options = {},
): MailSender => {
  const deliverMessage = async (message: MailMessage): Promise<void> => {
    const mimeMessage = buildMimeMessage(from, message);
    const session = openSmtpSession(socketClient, { host, port, useTls: implicitTlsPorts.includes(port) }, timeoutMs);
    try {
      const extensions = await session.establishTls();
      await session.authenticateUser(extensions, user, password);
      await session.transferMessage(from, message.to, mimeMessage);
    } finally {
      session.closeSession();
    }
  };

  return {
    send: async (message) => {
      try {
        await deliverMessage(message);
        return { ok: true };
      } catch (error) {
        return createFailure(getErrorText(error), [
          encodePlainCredentials(user, password),
          encodeBase64Text(password),
          password,
        ]);
      }
    },
  };
};
