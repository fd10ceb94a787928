import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { addLinkGuest } from '@potluck/server/testing/test-data';
import {
  createTestImage,
  createUploadForm,
  readHeicImage,
  uploadTestPhoto,
} from '@potluck/server/testing/test-images';
import { createItemScenario } from '@potluck/server/testing/test-items';
import { expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../support/paths';
import { createCluster } from './support/cluster';
import { buildMessageRequest, verifyPhotoFiles } from './support/event-actions';

/** Runs the shell block of the deployment page that contains `programName`. */
async function runDocumentedCommands(programName, settings) {
  const page = await readFile(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const script = page.match(/(?<=```sh\n)[^`]+/g).find((block) => block.includes(programName));
  await promisify(execFile)('sh', ['-euc', script], { env: { ...process.env, ...settings } });
}

test('the documented backup restores everything into an empty database and directory', async () => {
  const originalCluster = await createCluster({ RUN_JOBS: 'false' });
  const originalServer = await originalCluster.startServer();
  const scenario = await createItemScenario(originalServer);
  const { eventId, host, guest } = scenario;
  const linkGuest = await addLinkGuest(originalServer, scenario, { rsvp: 'going' });
  await scenario.setClaim(linkGuest, { quantity: 2 });
  await guest.callApi('sendMessage', buildMessageRequest(eventId, 'Crème brûlée 🍮'));
  const { id: photoId } = await uploadTestPhoto(guest, eventId);
  await host.callApi('uploadPhoto', { eventId, body: createUploadForm(await readHeicImage()) });
  const { profile } = await host.callApi('uploadAvatar', {
    body: createUploadForm(await createTestImage()),
  });
  const avatarId = path.basename(profile.avatarUrl);

  const reads = [
    ...['getProfile', 'getOwnAvatar', 'listEvents', 'listNotifications', 'getEvent'].map(
      (endpointName) => [host, endpointName],
    ),
    ...['getEvent', 'listMessages', 'listPhotos', 'getPhotoFile', 'getPhotoArchive'].map(
      (endpointName) => [linkGuest, endpointName],
    ),
  ];
  const readResponses = (server) =>
    Promise.all(
      reads.map(([user, endpointName]) =>
        server.createClient(user).callApi(endpointName, { eventId, photoId, avatarId }),
      ),
    );
  const expectedResponses = await readResponses(originalServer);

  const restoredCluster = await createCluster({ RUN_JOBS: 'false' });
  const backupSettings = { BACKUP_DIRECTORY: path.join(restoredCluster.directory, 'backup') };
  await runDocumentedCommands('pg_dump', { ...originalCluster.settings, ...backupSettings });
  await originalServer.process.stop('SIGKILL');
  await rm(originalCluster.settings.PHOTO_DIRECTORY, { recursive: true });
  await runDocumentedCommands('pg_restore', { ...restoredCluster.settings, ...backupSettings });

  const restoredServer = await restoredCluster.startServer();
  expect(await readResponses(restoredServer)).toEqual(expectedResponses);
  const invitationPage = await fetch(`${restoredServer.address}/i/${linkGuest.smsLinkToken}`);
  expect(await invitationPage.text()).toContain('Saturday Supper');

  const restoredGuest = restoredServer.createClient(guest);
  await restoredGuest.callApi('setRsvp', { eventId, body: { rsvp: 'maybe' } });
  await uploadTestPhoto(restoredGuest, eventId);
  expect(await verifyPhotoFiles(restoredGuest, eventId)).toHaveLength(3);
  expect(
    await restoredGuest.callApi('sendMessage', buildMessageRequest(eventId, 'Hello')),
  ).toMatchObject({ messages: [{ sequenceNumber: 2 }] });
});
