/** Invented credentials for the preview and the tests. They are valid only on the loopback servers in `test/`. */
export const TEST_FROM_ADDRESS = 'teacher@example.edu';
export const TEST_RESEND_API_KEY = 're_test_not_a_real_key';
export const TEST_SMTP_LOGIN = { user: 'teacher', password: 'not a réal password' };
export const TEST_WRONG_SECRET = 'wrong_secret';
