export type MailMessage = { to: string; subject: string; body: string };
export type MailResult = { ok: boolean; error?: string };

export type MailSender = {
  /** Never rejects: a failure resolves with `ok: false` and an `error` text. */
  send: (message: MailMessage) => Promise<MailResult>;
};

export type ResendAccount = { provider: 'Resend'; from: string; apiKey: string };
export type SmtpAccount = {
  provider: 'SMTP';
  from: string;
  host: string;
  port: number;
  user: string;
  password: string;
};
export type MailAccount = ResendAccount | SmtpAccount;

export type MailSenderFactory = { createSender: (account: MailAccount) => MailSender };
