import { once } from 'node:events';
import { Agent, request as createHttpRequest } from 'node:http';
import { CREDENTIAL_REVOKED_CLOSE_CODE } from '@potluck/contract/socket';
import { createTestEvent, generatePhone } from '@potluck/server/testing/test-data';
import { openTestSocket } from '@potluck/server/testing/test-socket';
import { expect, test } from 'vitest';
import { waitUntilPassing } from '../sync/test-device';
import { createCluster } from './support/cluster';
import { buildMessageRequest } from './support/event-actions';

test('four servers that start at once on an empty database share limits, jobs, updates and revocation', async () => {
  const { smsProvider, startServers } = await createCluster({ MAX_REQUESTS_PER_IP_PER_HOUR: '3' });
  const servers = await startServers(4);
  async function requestCodes(getPhone) {
    const outcomes = servers.map(({ anonymous }, index) =>
      anonymous.getOutcome('requestCode', {
        body: { phone: getPhone() },
        headers: { 'x-forwarded-for': `192.0.2.${index}` },
      }),
    );
    return (await Promise.all(outcomes)).sort();
  }

  const phone = generatePhone();
  expect(await requestCodes(() => phone)).toEqual(['OK', ...Array(3).fill('RESEND_TOO_SOON')]);
  // No proxy is trusted, so every request counts against the address of its socket.
  expect(await requestCodes(generatePhone)).toEqual(['OK', 'OK', 'RATE_LIMITED', 'RATE_LIMITED']);
  const [code] = /\d{6}/.exec(smsProvider.acceptedForms.splice(0)[0].Body);
  await servers[3].anonymous.callApi('verifyCode', { body: { phone, code } });

  const { eventId, host } = await createTestEvent(servers[0]);
  const invitees = Array.from({ length: 80 }, () => ({
    phone: generatePhone(),
    contactName: 'Iris',
  }));
  await host.callApi('createInvitations', { eventId, body: { invitees } });
  await waitUntilPassing(async () => {
    const { participants } = await host.callApi('getEvent', { eventId });
    expect(participants.filter(({ deliveryStatus }) => deliveryStatus === 'sent')).toHaveLength(80);
  });
  expect(smsProvider.acceptedForms).toHaveLength(80);

  const sockets = await Promise.all(servers.map((server) => openTestSocket(server, host)));
  await host.callApi('sendMessage', buildMessageRequest(eventId, 'Hello'));
  for (const { waitForFrame } of sockets) await waitForFrame(({ type }) => type === 'messageAdded');
  await host.callApi('signOut');
  for (const { closeCode } of sockets) expect(await closeCode).toBe(CREDENTIAL_REVOKED_CLOSE_CODE);
});

test('after SIGTERM a server refuses connections, finishes and publishes its running write, and exits', async () => {
  const [serverA, serverB] = await (await createCluster()).startServers(2);
  const { eventId, host } = await createTestEvent(serverA);
  const [socketA, socketB] = await Promise.all(
    [serverA, serverB].map((server) => openTestSocket(server, host)),
  );
  const request = createHttpRequest(`${serverA.address}/api/events/${eventId}/messages`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      ...host.credentialHeaders,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = serverA.process.stop('SIGTERM');
  await socketA.closeCode;
  await waitUntilPassing(() =>
    expect(host.callApi('getReadiness')).rejects.toThrow('fetch failed'),
  );
  const [response] = await once(
    request.end(JSON.stringify(buildMessageRequest(eventId, 'Hello').body)),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  const responseTime = performance.now();
  expect(await exitCode).toBe(0);
  // The keep-alive connection must not hold the process until the drain timeout of 15 s.
  expect(performance.now() - responseTime).toBeLessThan(10_000);
  expect(serverA.process.logEntries).toContainEqual(
    expect.objectContaining({ reqId: expect.any(String), route: '/api/events/:eventId/messages' }),
  );
  await socketB.waitForFrame(({ type }) => type === 'messageAdded');

  // Nothing was lost, so B keeps its sockets. The second probe shows that the first has finished.
  for (let probeIndex = 0; probeIndex < 2; probeIndex += 1)
    await serverB.databaseProxy.waitForText('list_backend_ids');
  expect(await Promise.race([socketB.closeCode, socketB.flushFrames()])).toBeUndefined();
});
