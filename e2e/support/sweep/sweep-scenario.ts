import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { createSession } from '@potluck/server/features/auth/sessions';
import { sendTestMessage } from '@potluck/server/testing/test-chat';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '@potluck/server/testing/test-data';
import { uploadTestPhoto } from '@potluck/server/testing/test-images';
import { buildItemInput } from '@potluck/server/testing/test-items';
import { enableTestGroupLink } from '@potluck/server/testing/test-links';

/** No page has this element, unless user text was parsed as HTML. */
export const INJECTED_TAG_NAME = 'kbd';
export const MARKUP_TEXT = `שלום'"><${INJECTED_TAG_NAME}>&lt;🥧`;
const DAY_MS = 86_400_000;

/** Returns text of the field's maximum length that ends in one unbroken word. */
function buildUserText(fieldName) {
  const codePoints = [...`${MARKUP_TEXT} ${'Wolfeschlegel'.repeat(8)}`];
  return codePoints.slice(0, MAX_TEXT_LENGTH[fieldName]).join('');
}

const displayName = buildUserText('displayName');

function createEvent(server, host) {
  return createTestEvent(server, {
    host,
    name: buildUserText('eventName'),
    description: buildUserText('eventDescription'),
    locationText: buildUserText('locationText'),
  });
}

async function addGuestContent(guest, eventId) {
  await guest.callApi('setRsvp', {
    eventId,
    body: {
      rsvp: 'going',
      adultCount: 2,
      dietaryNeedCounts: { vegan: 1, peanut: 1 },
      dietaryNote: buildUserText('dietaryNote'),
    },
  });
  const item = buildItemInput({
    name: buildUserText('itemName'),
    unit: buildUserText('itemUnit'),
    course: 'main',
  });
  await guest.callApi('createItem', { eventId, body: item });
  await guest.callApi('setItemClaim', {
    eventId,
    itemId: item.id,
    body: { quantity: 1, dishName: buildUserText('dishName') },
  });
  await sendTestMessage(guest, { eventId }, buildUserText('messageBody'));
  await uploadTestPhoto(guest, eventId);
}

/** Creates a host who has content on every screen, with `MARKUP_TEXT` in every user field. */
export async function createSweepScenario(server) {
  const host = await signInUser(server, displayName);
  const testEvent = await createEvent(server, host);
  const { eventId } = testEvent;
  const linkGuest = await addLinkGuest(server, testEvent, { displayName });
  await addGuestContent(linkGuest, eventId);
  const blockedGuest = await addTestGuest(server, testEvent, { displayName, rsvp: 'pending' });
  await host.callApi('blockParticipant', { eventId, participantId: blockedGuest.participantId });

  const otherEvent = await createEvent(server, await signInUser(server, displayName));
  await addTestGuest(server, otherEvent, { user: host, rsvp: 'pending' });

  await server.setClockOffset(-30 * DAY_MS);
  await createEvent(server, host);
  await server.setClockOffset(0);

  return {
    users: {
      host,
      unnamedUser: await createSession(server.context, generatePhone()),
      visitor: null,
    },
    eventId,
    personalLinkToken: linkGuest.smsLinkToken,
    groupLinkToken: await enableTestGroupLink(testEvent),
  };
}
