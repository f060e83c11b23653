import type { MailSender, MailSenderFactory } from '../../src/clients/mailSender';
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

export const mailSenderFactory: MailSenderFactory = { createSender: () => outbox };
