import type { SocketListener } from '../../clients/socketClient';

/** `lines` holds the text of each line without its code. */
export type SmtpReply = { code: number; lines: string[] };

type ReplyReader = SocketListener & {
  /** Rejects if the connection closes, or `timeoutMs` passes, before a complete reply arrives. */
  readReply: () => Promise<SmtpReply>;
  hasUnreadData: () => boolean;
};

/** Every line of a reply but the last has a hyphen after its code. */
const FINAL_LINE = /^(\d{3})(?: .*)?\r?\n/m;
const MAX_BUFFER_LENGTH = 65_536;

/** Assembles SMTP replies from socket data, which may be split anywhere. */
export const createReplyReader = (timeoutMs: number): ReplyReader => {
  let buffer = '';
  let failure: Error | null = null;
  let settlePendingRead: (() => void) | null = null;

  const recordFailure = (message: string): void => {
    failure ??= new Error(message);
    settlePendingRead?.();
  };

  const takeReply = (): SmtpReply | null => {
    const match = FINAL_LINE.exec(buffer);
    if (!match) return null;
    const text = buffer.slice(0, match.index + match[0].length);
    buffer = buffer.slice(text.length);
    return {
      code: Number(match[1]),
      lines: text
        .trim()
        .split(/\r?\n/)
        .map((line) => line.slice(4)),
    };
  };

  return {
    onData: (text) => {
      if (buffer.length + text.length > MAX_BUFFER_LENGTH)
        return recordFailure('The server does not answer like a mail server.');
      buffer += text;
      settlePendingRead?.();
    },
    onClose: (error) =>
      recordFailure(
        error
          ? `The connection to the mail server failed: ${error.message}.`
          : 'The mail server closed the connection.',
      ),
    hasUnreadData: () => buffer !== '',
    readReply: () =>
      new Promise((resolve, reject) => {
        const timeoutId = setTimeout(() => recordFailure('The mail server did not answer in time.'), timeoutMs);
        settlePendingRead = () => {
          const reply = takeReply();
          if (!reply && !failure) return;
          clearTimeout(timeoutId);
          settlePendingRead = null;
          if (reply) resolve(reply);
          else reject(failure);
        };
        settlePendingRead();
      }),
  };
};
