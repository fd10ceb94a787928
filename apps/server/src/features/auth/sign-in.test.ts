import { expect, test } from 'vitest';
import { generatePhone, signInUser } from '../../../testing/test-data';
import { createTestServer } from '../../../testing/test-server';

const server = await createTestServer({ environment: { SMS_ALLOWED_REGIONS: 'us, ca' } });
const { anonymous, clock, smsSender } = server;

async function requestCode(phone) {
  await anonymous.callApi('requestCode', { body: { phone } });
  return smsSender.findLatestSignInCode(phone);
}

function submitCode(phone, code, remoteAddress) {
  return anonymous.getOutcome('verifyCode', { body: { phone, code }, remoteAddress });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function countOutcomes(outcomes) {
  return Object.fromEntries(
    outcomes.map((outcome) => [outcome, outcomes.filter((other) => other === outcome).length]),
  );
}

async function repeatConcurrently(count, sendRequest) {
  return countOutcomes(await Promise.all(Array.from({ length: count }, sendRequest)));
}

test('a code signs in once, however the number and the code are typed', async () => {
  expect(
    await anonymous.callApi('requestCode', {
      body: { phone: '(202) 555-0143', defaultRegion: 'us' },
    }),
  ).toEqual({ retryAfterSeconds: 60 });
  const code = smsSender.findLatestSignInCode('+12025550143');
  const { token, profile } = await anonymous.callApi('verifyCode', {
    body: { phone: '+1 202 555 0143', code: ` ${code.slice(0, 3)} ${code.slice(3)}` },
  });

  expect(profile).toMatchObject({ phone: '+12025550143', displayName: null });
  expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).sub).toBe(profile.id);
  expect(await submitCode('+12025550143', code)).toBe('CODE_EXPIRED');
});

test('the database holds neither the code nor the number', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  const storedText = JSON.stringify(
    await server.database.selectFrom('signInCode').selectAll().execute(),
  );
  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(phone.slice(2));
});

test('simultaneous submissions of one code create one session', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  expect(await repeatConcurrently(8, () => submitCode(phone, code))).toEqual({
    OK: 1,
    CODE_EXPIRED: 7,
  });
});

test.each([
  [599, 'OK'],
  [600, 'CODE_EXPIRED'],
])('a code submitted after %i seconds gives %s', async (seconds, expectedOutcome) => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  clock.advanceTime({ seconds });
  expect(await submitCode(phone, code)).toBe(expectedOutcome);
});

test('simultaneous requests send one code, and a resend waits 60 seconds', async () => {
  const body = { phone: generatePhone() };
  expect(await repeatConcurrently(8, () => anonymous.getOutcome('requestCode', { body }))).toEqual({
    OK: 1,
    RESEND_TOO_SOON: 7,
  });
  clock.advanceTime({ seconds: 59 });
  expect(await anonymous.sendRequest('requestCode', { body })).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': '1' },
  });
  clock.advanceTime({ seconds: 1 });
  expect(await anonymous.getOutcome('requestCode', { body })).toBe('OK');
  expect(smsSender.sentMessages.filter(({ to }) => to === body.phone)).toHaveLength(2);
});

test('a number gets five codes in any hour', async () => {
  const phone = generatePhone();
  for (let sendIndex = 0; sendIndex < 5; sendIndex += 1) {
    await requestCode(phone);
    clock.advanceTime({ minutes: 10 });
  }
  const { body } = await anonymous.sendRequest('requestCode', { body: { phone } });
  expect(body.details).toEqual({ limitName: 'codeSendsPerHour', limit: 5, retryAfterSeconds: 600 });
  clock.advanceTime({ minutes: 10 });
  await requestCode(phone);
  clock.advanceTime({ minutes: 1 });
  expect(await anonymous.getOutcome('requestCode', { body: { phone } })).toBe('RATE_LIMITED');
});

test.each([
  [4, { CODE_INCORRECT: 4 }, 'OK'],
  [20, { CODE_INCORRECT: 5, CODE_ATTEMPTS_EXHAUSTED: 15 }, 'CODE_ATTEMPTS_EXHAUSTED'],
])('%i simultaneous wrong attempts', async (attemptCount, expectedCounts, expectedOutcome) => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  expect(
    await repeatConcurrently(attemptCount, () => submitCode(phone, getWrongCode(code))),
  ).toEqual(expectedCounts);
  expect(await submitCode(phone, code)).toBe(expectedOutcome);
});

async function submitTenWrongCodes(phone, remoteAddress) {
  for (let codeIndex = 0; codeIndex < 2; codeIndex += 1) {
    const wrongCode = getWrongCode(await requestCode(phone));
    expect(await repeatConcurrently(5, () => submitCode(phone, wrongCode, remoteAddress))).toEqual({
      CODE_INCORRECT: 5,
    });
    clock.advanceTime({ minutes: 15 });
  }
}

test('ten wrong codes lock out one network, and not the owner of the number', async () => {
  const phone = generatePhone();
  await submitTenWrongCodes(phone, '2001:db8::1');
  const code = await requestCode(phone);
  expect(await submitCode(phone, code, '2001:db8::2')).toBe('RATE_LIMITED');
  expect(await submitCode(phone, code, '192.0.2.9')).toBe('OK');
});

test('fifty wrong codes lock the number for a day', async () => {
  const phone = generatePhone();
  for (const hostIndex of [1, 2, 3, 4, 5]) await submitTenWrongCodes(phone, `192.0.2.${hostIndex}`);
  expect(await submitCode(phone, await requestCode(phone), '192.0.2.6')).toBe('RATE_LIMITED');
  clock.advanceTime({ days: 1 });
  expect(await submitCode(phone, await requestCode(phone), '192.0.2.6')).toBe('OK');
});

test.each([
  ['not a number', 'INVALID_PHONE_NUMBER'],
  ['+1 202 555', 'INVALID_PHONE_NUMBER'],
  ['+44 7400 123456', 'REGION_NOT_ALLOWED'],
])('no code goes to %s', async (phone, expectedOutcome) => {
  const sentCount = smsSender.sentMessages.length;
  expect(await anonymous.getOutcome('requestCode', { body: { phone } })).toBe(expectedOutcome);
  expect(smsSender.sentMessages).toHaveLength(sentCount);
});

test("the provider's refusal reaches the user with the resend delay", async () => {
  const phone = generatePhone();
  smsSender.failureKindByPhone.set(phone, 'permanent');
  const { body } = await anonymous.sendRequest('requestCode', { body: { phone } });
  expect(body).toMatchObject({ code: 'SMS_REFUSED', details: { retryAfterSeconds: 60 } });
});

const limitedServer = await createTestServer({
  environment: {
    MAX_REQUESTS_PER_IP_PER_HOUR: '2',
    MAX_REQUESTS_PER_IP_PER_DAY: '3',
    MAX_NEW_NUMBER_CODES_PER_DAY: '4',
  },
});

test('code requests are limited per address, and in all for numbers without an account', async () => {
  async function getExceededLimit(remoteAddress, phone = generatePhone()) {
    const { body } = await limitedServer.anonymous.sendRequest('requestCode', {
      body: { phone },
      remoteAddress,
      headers: { 'x-forwarded-for': `198.51.100.${Number(phone.slice(-2))}` },
    });
    return body.details?.limitName;
  }

  expect(await getExceededLimit('192.0.2.1')).toBeUndefined();
  expect(await getExceededLimit('192.0.2.1')).toBeUndefined();
  expect(await getExceededLimit('192.0.2.1')).toBe('codeRequestsPerIpPerHour');
  limitedServer.clock.advanceTime({ hours: 1 });
  expect(await getExceededLimit('192.0.2.1')).toBeUndefined();
  expect(await getExceededLimit('192.0.2.1')).toBe('codeRequestsPerIpPerDay');
  expect(await getExceededLimit('192.0.2.2')).toBeUndefined();
  expect(await getExceededLimit('192.0.2.2')).toBe('newNumberCodesPerDay');
  const existingUser = await signInUser(limitedServer);
  expect(await getExceededLimit('192.0.2.2', existingUser.phone)).toBeUndefined();
});
