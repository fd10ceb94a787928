import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startFakeSmtpServer } from '../../testing/providers/fake-smtp-server';
import { startFakeTwilioServer } from '../../testing/providers/fake-twilio-server';
import { createSmsSender } from './create-sms-sender';

const smtp = await startFakeSmtpServer();
const twilio = await startFakeTwilioServer();
const smsMessage = { to: '+12025550143', body: 'Hello', purpose: 'event' };

beforeEach(() => {
  smtp.fault = null;
  smtp.responseCodeByAddress.clear();
  twilio.fault = null;
  twilio.errorCodeByPhone.clear();
});
afterAll(() => Promise.all([smtp.close(), twilio.close()]));

async function getFailureKind(environment) {
  const error = await createSmsSender(environment)
    .sendSms(smsMessage)
    .catch((sendError) => sendError);
  expect(error.message).not.toContain('2025550143');
  return error.failureKind;
}

describe('SMTP', () => {
  test.each([
    ['{e164Digits}@sms.example', '12025550143@sms.example'],
    ['{e164}@sms.example', '+12025550143@sms.example'],
    ['{nationalNumber}@sms.example', '2025550143@sms.example'],
  ])('the template %s addresses %s', async (template, expectedAddress) => {
    const environment = { ...smtp.environment, SMS_GATEWAY_ADDRESS_TEMPLATE: template };
    await createSmsSender(environment).sendSms(smsMessage);
    expect(smtp.acceptedMails.at(-1).recipients).toEqual([expectedAddress]);
  });

  test('the body stays text, and the subject comes from its template', async () => {
    const body = '<b>Zoë</b> 🥧 שלום\nBcc: other@sms.example\n.\nQUIT';
    const environment = { ...smtp.environment, SMS_GATEWAY_SUBJECT_TEMPLATE: 'key:{e164}' };
    await createSmsSender(environment).sendSms({ ...smsMessage, body });

    const mail = smtp.acceptedMails.at(-1);
    expect(mail.text.trimEnd()).toBe(body);
    expect(mail.html).toBeUndefined();
    expect(mail).toMatchObject({
      subject: 'key:+12025550143',
      from: { address: 'sms@potluck.example' },
      recipients: ['12025550143@sms.example'],
    });
  });

  test.each([
    [550, 'permanent'],
    [451, 'retryable'],
  ])('the reply %i is a %s failure', async (responseCode, expectedKind) => {
    smtp.responseCodeByAddress.set('12025550143@sms.example', responseCode);
    expect(await getFailureKind(smtp.environment)).toBe(expectedKind);
  });

  test('a silent server times out as a retryable failure', async () => {
    smtp.fault = 'hang';
    expect(await getFailureKind({ ...smtp.environment, PROVIDER_TIMEOUT_MS: '50' })).toBe(
      'retryable',
    );
  });
});

describe('Twilio', () => {
  test('an event SMS has a status callback, and a code has its own sender and a validity', async () => {
    const serviceSid = `MG${'a'.repeat(32)}`;
    const sender = createSmsSender({ ...twilio.environment, TWILIO_SIGN_IN_SENDER: serviceSid });
    const body = 'Mac & cheese + To=1 🥧';
    await sender.sendSms({
      ...smsMessage,
      body,
      statusCallbackUrl: 'https://potluck.example/a?b=1',
    });
    await sender.sendSms({ ...smsMessage, purpose: 'signInCode' });

    expect(twilio.acceptedForms.slice(-2)).toEqual([
      {
        To: smsMessage.to,
        Body: body,
        From: '+12025550100',
        StatusCallback: 'https://potluck.example/a?b=1',
      },
      { To: smsMessage.to, Body: 'Hello', MessagingServiceSid: serviceSid, ValidityPeriod: '600' },
    ]);
  });

  test.each([
    [21211, 'permanent'],
    [21408, 'permanent'],
    [21612, 'permanent'],
    [21614, 'permanent'],
    [21610, 'optedOut'],
  ])('the error %i is a %s failure', async (errorCode, expectedKind) => {
    twilio.errorCodeByPhone.set(smsMessage.to, errorCode);
    expect(await getFailureKind(twilio.environment)).toBe(expectedKind);
  });

  test.each([
    { status: 429, body: { code: 20429 } },
    { status: 502, body: '<html>Bad gateway</html>' },
    'reset',
  ])('the fault %j is retryable', async (fault) => {
    twilio.fault = fault;
    expect(await getFailureKind(twilio.environment)).toBe('retryable');
  });

  test('a silent server times out as a retryable failure', async () => {
    twilio.fault = 'hang';
    expect(await getFailureKind({ ...twilio.environment, PROVIDER_TIMEOUT_MS: '50' })).toBe(
      'retryable',
    );
  });

  test("a callback is verified as in Twilio's published example", () => {
    const sender = createSmsSender({ ...twilio.environment, TWILIO_AUTH_TOKEN: '12345' });
    const request = {
      url: 'https://mycompany.com/myapp.php?foo=1&bar=2',
      headers: { 'x-twilio-signature': 'RSOYDt4T1cUTdK1PDd93/VVr8B8=' },
      form: new URLSearchParams({
        To: '+18005551212',
        Caller: '+14158675309',
        CallSid: 'CA1234567890ABCDE',
        From: '+14158675309',
        Digits: '1234',
      }),
    };
    expect(sender.parseCallback(request)).toEqual([]);
    expect(sender.parseCallback({ ...request, url: `${request.url}0` })).toBeNull();
    expect(sender.parseCallback({ ...request, headers: {} })).toBeNull();
  });
});

test.each([
  ['SMS_TRANSPORT', '', smtp],
  ['SMS_TRANSPORT', 'fake', smtp],
  ['SMTP_URL', 'user:secret@mail.example', smtp],
  ['SMTP_FROM', '', smtp],
  ['SMS_GATEWAY_ADDRESS_TEMPLATE', 'everyone@sms.example', smtp],
  ['SMS_GATEWAY_ADDRESS_TEMPLATE', '{number}@sms.example', smtp],
  ['TWILIO_ACCOUNT_SID', 'secret', twilio],
  ['TWILIO_AUTH_TOKEN', '', twilio],
  ['TWILIO_SENDER', '', twilio],
])('%s set to %j stops the start with a message that names it', (name, value, { environment }) => {
  expect(() => createSmsSender({ ...environment, [name]: value })).toThrow(
    new RegExp(`^${name} (?!.*secret)`),
  );
});
