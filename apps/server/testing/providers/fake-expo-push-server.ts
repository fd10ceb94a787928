import { randomUUID } from 'node:crypto';
import { startFakeHttpProvider } from './fake-http-provider';

function createErrorResponse(code, details) {
  return { status: 400, body: { errors: [{ code, message: code, details }] } };
}

function createErrorReceipt(token, error) {
  return { status: 'error', message: `"${token}" failed`, details: { error } };
}

/** Imitates Expo's push service. `environment` points a new server process at it. */
export async function startFakeExpoPushServer() {
  const state = {
    acceptedMessages: [],
    authorizationHeaders: [],
    projectByToken: new Map(),
    ticketErrorByToken: new Map(),
    receiptErrorByToken: new Map(),
  };
  const tokenByTicketId = new Map();

  function createTicket(message) {
    const exceedsSizeLimit = Buffer.byteLength(JSON.stringify(message)) > 4096;
    const error = exceedsSizeLimit ? 'MessageTooBig' : state.ticketErrorByToken.get(message.to);
    if (error) return createErrorReceipt(message.to, error);
    const id = randomUUID();
    tokenByTicketId.set(id, message.to);
    state.acceptedMessages.push(message);
    return { status: 'ok', id };
  }

  function handleSend(messages) {
    if (messages.length > 100) return createErrorResponse('PUSH_TOO_MANY_NOTIFICATIONS');
    const tokensByProject = {};
    for (const { to } of messages) {
      (tokensByProject[state.projectByToken.get(to) ?? '@potluck/potluck'] ??= []).push(to);
    }
    return Object.keys(tokensByProject).length > 1
      ? createErrorResponse('PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject)
      : { status: 200, body: { data: messages.map(createTicket) } };
  }

  function handleGetReceipts({ ids }) {
    if (ids.length > 1000) return createErrorResponse('PUSH_TOO_MANY_RECEIPTS');
    const receipts = {};
    for (const id of ids.filter((ticketId) => tokenByTicketId.has(ticketId))) {
      const token = tokenByTicketId.get(id);
      const error = state.receiptErrorByToken.get(token);
      receipts[id] = error ? createErrorReceipt(token, error) : { status: 'ok' };
    }
    return { status: 200, body: { data: receipts } };
  }

  const provider = await startFakeHttpProvider(({ url, headers, text }) => {
    state.authorizationHeaders.push(headers.authorization);
    if (url === '/--/api/v2/push/send') return handleSend(JSON.parse(text));
    if (url === '/--/api/v2/push/getReceipts') return handleGetReceipts(JSON.parse(text));
    return { status: 404, body: 'Not Found' };
  });
  return Object.assign(provider, state, { environment: { EXPO_BASE_URL: provider.url } });
}
