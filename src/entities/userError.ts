const USER_ERROR_NAME = 'UserError';

/** Creates an error whose `message` is written for the user and displayed verbatim. */
export const createUserError = (message: string, cause?: unknown): Error =>
  Object.assign(new Error(message), { name: USER_ERROR_NAME, cause });

export const isUserError = (error: unknown): error is Error => error instanceof Error && error.name === USER_ERROR_NAME;

/** Returns the message of a user error, or `fallbackMessage` for any other error. */
export const getUserMessage = (error: unknown, fallbackMessage: string): string =>
  isUserError(error) ? error.message : fallbackMessage;
