import type { MailSenderFactory } from '../../clients/mailSender';
import type { SocketClient } from '../../clients/socketClient';
import { createResendSender } from './createResendSender';
import { createSmtpSender } from './createSmtpSender';

export const createMailSenderFactory = (socketClient: SocketClient): MailSenderFactory => ({
  createSender: (account) =>
    account.provider === 'Resend' ? createResendSender(account) : createSmtpSender(socketClient, account),
});
