import { createHmac } from 'node:crypto';
import { startFakeHttpProvider } from './fake-http-provider';

const ACCOUNT_SID = `AC${'0'.repeat(32)}`;
const AUTH_TOKEN = 'twilio-test-token';

function createErrorResponse(status, code, message) {
  return { status, body: { code, message, status } };
}

/** Returns the headers and the body with which Twilio posts `fields` to `url`. */
export function buildTwilioCallback(url, fields, authToken = AUTH_TOKEN) {
  const signedText = Object.keys(fields)
    .sort()
    .reduce((text, name) => text + name + fields[name], url);
  return {
    headers: {
      'content-type': 'application/x-www-form-urlencoded; charset=utf-8',
      'x-twilio-signature': createHmac('sha1', authToken).update(signedText).digest('base64'),
    },
    body: new URLSearchParams(fields).toString(),
  };
}

/** Imitates Twilio's Messages resource. `environment` points the real adapter at it. */
export async function startFakeTwilioServer() {
  const acceptedForms = [];
  const errorCodeByPhone = new Map();
  const provider = await startFakeHttpProvider(({ url, headers, text }) => {
    if (url !== `/2010-04-01/Accounts/${ACCOUNT_SID}/Messages.json`) {
      return createErrorResponse(404, 20404, 'The requested resource was not found');
    }
    if (headers.authorization !== `Basic ${btoa(`${ACCOUNT_SID}:${AUTH_TOKEN}`)}`) {
      return createErrorResponse(401, 20003, 'Authenticate');
    }
    const isForm = headers['content-type'].startsWith('application/x-www-form-urlencoded');
    const form = Object.fromEntries(new URLSearchParams(isForm ? text : ''));
    const errorCode = form.To ? errorCodeByPhone.get(form.To) : 21604;
    if (errorCode) return createErrorResponse(400, errorCode, `Cannot send to ${form.To}`);
    acceptedForms.push(form);
    return { status: 201, body: { sid: `SM${acceptedForms.length}`, status: 'queued' } };
  });
  return Object.assign(provider, {
    acceptedForms,
    errorCodeByPhone,
    environment: {
      SMS_TRANSPORT: 'twilio',
      TWILIO_BASE_URL: provider.url,
      TWILIO_ACCOUNT_SID: ACCOUNT_SID,
      TWILIO_AUTH_TOKEN: AUTH_TOKEN,
      TWILIO_SENDER: '+12025550100',
    },
  });
}
