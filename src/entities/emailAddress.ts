export const MAX_EMAIL_LENGTH = 254;

/** An RFC 5322 dot-atom at a dotted host name. It is ASCII without spaces or brackets, so it is safe in a header. */
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/i;

export const isEmailAddress = (text: string): boolean => text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
