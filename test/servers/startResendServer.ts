import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { TEST_RESEND_API_KEY } from '../../dev/testAccounts';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'authorization, content-type, user-agent',
};

const createErrorReply = (statusCode, name, message) => [statusCode, JSON.stringify({ statusCode, name, message })];

/** Answers `POST /emails` as Resend's API reference describes. */
const createDocumentedReply = ({ method, url, headers }, body) => {
  if (!headers['user-agent']) return [403, 'error code: 1010'];
  if (method !== 'POST' || url !== '/emails') return createErrorReply(404, 'not_found', 'Endpoint not found');
  if (headers.authorization !== `Bearer ${TEST_RESEND_API_KEY}`)
    return createErrorReply(401, 'validation_error', 'API key is invalid');
  const missingField = ['from', 'to', 'subject', 'text'].find((field) => !body[field]);
  if (missingField) return createErrorReply(422, 'missing_required_field', `Missing \`${missingField}\` field.`);
  return [200, JSON.stringify({ id: crypto.randomUUID() })];
};

/** `createReply` returns `[status, body]`, or null to never answer. */
export const startResendServer = async (createReply = createDocumentedReply) => {
  const requests = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'OPTIONS') return response.writeHead(204, CORS_HEADERS).end();
    const body = await json(request);
    requests.push({ body, headers: request.headers, receivedAtMs: performance.now() });
    const reply = createReply(request, body);
    if (reply) response.writeHead(reply[0], CORS_HEADERS).end(reply[1]);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, requests, stopServer: () => server.close().closeAllConnections() };
};
