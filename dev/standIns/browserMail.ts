import type { MailSender, MailSenderFactory } from '../../src/clients/mailSender';
import { createResendSender } from '../../src/infrastructures/mail/createResendSender';
import { addPanelSwitch, appendToPanel } from '../panel';

const resultSwitch = addPanelSwitch('Mail result', ['delivered', 'rejected']);

/** Prints each message in the developer panel. */
const outbox: MailSender = {
  send: async ({ to, subject, body }) => {
    if (resultSwitch.getValue() === 'rejected') return { ok: false, error: '550 Mailbox unavailable' };
    appendToPanel(
      Object.assign(document.createElement('pre'), { textContent: `To: ${to}\nSubject: ${subject}\n\n${body}` }),
    );
    return { ok: true };
  },
};

/** With `?resendPort=N`, the real Resend sender posts to that port on loopback. */
export const mailSenderFactory: MailSenderFactory = {
  createSender: (account) => {
    const resendPort = Number(new URLSearchParams(location.search).get('resendPort'));
    return account.provider === 'Resend' && resendPort
      ? createResendSender(account, { baseUrl: `http://127.0.0.1:${resendPort}` })
      : outbox;
  },
};
