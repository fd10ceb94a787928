import { sendTestMessage } from './test-chat';
import {
  addLinkGuest,
  addTestCohost,
  addTestGuest,
  createLinkClient,
  createTestEvent,
  generatePhone,
  signInUser,
} from './test-data';
import { createTestImage, createUploadForm, uploadTestPhoto } from './test-images';
import { createTestItem } from './test-items';
import { enableTestGroupLink } from './test-links';

async function createCallers(server, testEvent) {
  const { host, eventId } = testEvent;
  const going = await addTestGuest(server, testEvent);
  const callers = {
    anonymous: server.anonymous,
    stranger: await signInUser(server),
    removed: await addTestGuest(server, testEvent),
    declined: await addTestGuest(server, testEvent, { rsvp: 'declined' }),
    pending: await addTestGuest(server, testEvent, { rsvp: 'pending' }),
    going,
    cohost: await addTestCohost(server, testEvent),
    host,
    link: await addLinkGuest(server, testEvent),
    otherEventLink: await addLinkGuest(server, await createTestEvent(server)),
    removedLink: await addLinkGuest(server, testEvent),
  };
  const { removed, removedLink, cohost } = callers;
  await host.callApi('removeParticipants', {
    eventId,
    body: { participantIds: [removed.participantId, removedLink.participantId] },
  });
  return { ...callers, cohostLink: await createLinkClient(server, cohost.participantId) };
}

/**
 * Creates an event with one caller of every kind. `owner` is a further guest, whose item, message,
 * photo and avatar the callers act on.
 */
export async function createPopulatedEvent(server) {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const callers = await createCallers(server, testEvent);
  const owner = await addTestGuest(server, testEvent, { displayName: 'Sam' });
  const signInPhone = generatePhone();
  const image = await createTestImage();

  await owner.callApi('setRsvp', {
    eventId,
    body: { rsvp: 'going', dietaryNote: 'private dietary note' },
  });
  const itemId = await createTestItem(owner, testEvent);
  const { id: messageId } = await sendTestMessage(owner, testEvent);
  await server.anonymous.callApi('requestCode', { body: { phone: signInPhone } });
  const { profile } = await owner.callApi('uploadAvatar', { body: createUploadForm(image) });
  const groupLinkToken = await enableTestGroupLink(testEvent);
  const { invitationResults } = await host.callApi('createInvitations', {
    eventId,
    body: { invitees: [{ displayName: 'June' }] },
  });
  const photo = await uploadTestPhoto(owner, eventId);
  await owner.callApi('blockParticipant', { eventId, participantId: callers.link.participantId });
  await server.runPendingJobs();

  return {
    eventId,
    callers,
    owner,
    nameOnlyGuest: await createLinkClient(server, invitationResults[0].participantId),
    itemId,
    messageId,
    photoId: photo.id,
    avatarId: profile.avatarUrl.split('/').at(-1),
    blockId: (await owner.callApi('listBlocks')).blocks[0].id,
    groupLinkToken,
    image,
    signInPhone,
    signInCode: server.smsSender.findLatestSignInCode(signInPhone),
  };
}
