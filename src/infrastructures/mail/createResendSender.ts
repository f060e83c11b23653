import { z } from 'zod';

import type { MailMessage, MailResult, MailSender, ResendAccount } from '../../clients/mailSender';
import { waitMilliseconds } from '../../entities/progress';
import { createSerialQueue } from '../../entities/serialQueue';
import { createFailure, DEFAULT_TIMEOUT_MS, getErrorText, UNCERTAIN_DELIVERY_NOTE } from './failures';

type Options = { baseUrl?: string; timeoutMs?: number };

/** Keeps under 2 requests per second, the lowest rate limit that Resend documents. */
const REQUEST_INTERVAL_MS = 600;

const replySchema = z.object({ id: z.string().optional(), message: z.string().optional() });

/** A proxy in front of the API replies with plain text or HTML. */
const parseReply = (body: string): z.infer<typeof replySchema> => {
  try {
    return replySchema.parse(JSON.parse(body));
  } catch {
    return { message: body.replace(/<[^<>]*>/g, ' ') };
  }
};

export const createResendSender = (
  { from, apiKey }: ResendAccount,
  { baseUrl = 'https://api.resend.com', timeoutMs = DEFAULT_TIMEOUT_MS }: Options = {},
): MailSender => {
  const enqueueTask = createSerialQueue();
  let hasSentRequest = false;

  const postMessage = async ({ to, subject, body }: MailMessage): Promise<MailResult> => {
    // Android's fetch has no timeout of its own.
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(`${baseUrl}/emails`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json', 'User-Agent': 'Rowcall' },
        body: JSON.stringify({ from, to, subject: subject.replace(/[\r\n]+/g, ' '), text: body }),
        signal: controller.signal as RequestInit['signal'],
      });
      const reply = parseReply(await response.text());
      if (response.ok && reply.id) return { ok: true };
      return createFailure(`Resend answered ${response.status}: ${reply.message?.trim() || 'no details'}`, [apiKey]);
    } catch (error) {
      const cause = controller.signal.aborted
        ? 'Resend did not answer in time'
        : `The connection to Resend failed (${getErrorText(error)})`;
      return createFailure(`${cause}. ${UNCERTAIN_DELIVERY_NOTE}`, [apiKey]);
    } finally {
      clearTimeout(timeoutId);
    }
  };

  return {
    send: (message) =>
      enqueueTask(async () => {
        if (hasSentRequest) await waitMilliseconds(REQUEST_INTERVAL_MS);
        hasSentRequest = true;
        return postMessage(message);
      }),
  };
};
