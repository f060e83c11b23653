import type { MailResult } from '../../clients/mailSender';

export const DEFAULT_TIMEOUT_MS = 20_000;
export const UNCERTAIN_DELIVERY_NOTE = 'The message may have gone, so check before you send it again.';

const MAX_ERROR_LENGTH = 400;

export const getErrorText = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** A server may echo credentials in its reply, so each of `secrets` is removed before the text is shown or logged. */
export const createFailure = (errorText: string, secrets: string[]): MailResult => {
  const redactedText = secrets.filter(Boolean).reduce((text, secret) => text.replaceAll(secret, '[hidden]'), errorText);
  return { ok: false, error: redactedText.replace(/\s+/g, ' ').trim().slice(0, MAX_ERROR_LENGTH) };
};
