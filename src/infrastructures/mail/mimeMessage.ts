import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import moment from 'moment';
import uuid from 'react-native-uuid';

import type { MailMessage } from '../../clients/mailSender';
import { splitIntoChunks } from '../../entities/collections';
import { isEmailAddress } from '../../entities/emailAddress';

/** Short printable ASCII that cannot be mistaken for an encoded word. */
const PLAIN_SUBJECT = /^(?!.*=\?)[ -~]{0,69}$/;
/** At 4 bytes per code point, this keeps the first header line within RFC 2047's 76 characters. */
const CODE_POINTS_PER_WORD = 9;

export const encodeBase64Text = (text: string): string => toBase64(utf8fromStringLoose(text));

const encodeSubject = (subject: string): string => {
  if (PLAIN_SUBJECT.test(subject)) return subject;
  const chunks = splitIntoChunks(Array.from(subject.replace(/[\r\n]+/g, ' ')), CODE_POINTS_PER_WORD);
  return chunks.map((chunk) => `=?UTF-8?B?${encodeBase64Text(chunk.join(''))}?=`).join('\r\n ');
};

/** Builds a 7-bit message. Throws on an invalid address, which could otherwise inject a header or an SMTP command. */
export const buildMimeMessage = (from: string, { to, subject, body }: MailMessage): string => {
  const invalidAddress = [from, to].find((address) => !isEmailAddress(address));
  if (invalidAddress !== undefined) throw new Error(`“${invalidAddress}” is not an e-mail address.`);
  return [
    `From: ${from}`,
    `To: ${to}`,
    `Subject: ${encodeSubject(subject)}`,
    `Date: ${moment().format('ddd, D MMM YYYY HH:mm:ss ZZ')}`,
    `Message-ID: <${uuid.v4()}${from.slice(from.indexOf('@'))}>`,
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: base64',
    '',
    ...(encodeBase64Text(body.replace(/\r\n?|\n/g, '\r\n')).match(/.{1,76}/g) ?? []),
  ].join('\r\n');
};
