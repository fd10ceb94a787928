import { randomUUID } from 'node:crypto';
import { createUploadForm } from './test-images';

function buildRequestFields({
  callers,
  owner,
  nameOnlyGuest,
  itemId,
  messageId,
  groupLinkToken,
  image,
  signInPhone,
  signInCode,
}) {
  const { participantId } = owner;
  const phone = '+12025550199';
  const event = {
    id: randomUUID(),
    name: 'Brunch',
    startsAt: '2027-08-01T15:00:00Z',
    timeZone: 'America/Chicago',
  };
  const item = { id: randomUUID(), name: 'Cider', category: 'drink', quantityNeeded: 2 };
  const pushDevice = { token: 'ExponentPushToken[valid-request]', platform: 'ios' };
  const linkTokensBody = { tokens: [nameOnlyGuest.sharedLinkToken] };
  return {
    requestCode: { body: { phone } },
    verifyCode: { body: { phone: signInPhone, code: signInCode } },
    updateProfile: { body: { displayName: 'Mei' } },
    uploadAvatar: { body: createUploadForm(image) },
    registerPushDevice: { body: pushDevice },
    markNotificationsRead: { body: { throughId: '1' } },
    createEvent: { body: event },
    copyEvent: { body: event },
    updateEvent: { body: { name: 'Brunch' } },
    confirmScheduleChange: { body: { scheduleRevision: 0 } },
    createInvitations: { body: { invitees: [{ phone, contactName: 'Theo Park' }] } },
    correctParticipantPhone: { participantId, body: { phone } },
    removeParticipant: { participantId },
    removeParticipants: { body: { participantIds: [participantId] } },
    setParticipantRole: { participantId, body: { role: 'cohost' } },
    setRsvp: { body: { rsvp: 'going' } },
    renameParticipant: { body: { displayName: 'Mei' } },
    createItem: { body: item },
    createItems: { body: { items: [item] } },
    resizeItems: { body: { items: [{ id: itemId, quantityNeeded: 4 }] } },
    updateItem: { body: { name: 'Tarts' } },
    setItemClaim: { body: { quantity: 1 } },
    sendMessage: { body: { id: randomUUID(), body: 'Hello' } },
    updateChatState: { body: { isChatMuted: true } },
    uploadPhoto: { body: createUploadForm(image) },
    resolvePersonalLink: { body: { token: nameOnlyGuest.sharedLinkToken } },
    mergeGuests: { participantId, body: { duplicateParticipantId: nameOnlyGuest.participantId } },
    getSharedLink: { participantId },
    revokePersonalLinks: { participantId },
    listLinkableParticipants: { body: linkTokensBody },
    linkParticipantToAccount: {
      body: { ...linkTokensBody, participantId: nameOnlyGuest.participantId },
    },
    transferLinkWrites: {
      body: { participantId: callers.host.participantId, idempotencyKeys: [randomUUID()] },
    },
    resolveGroupLink: { body: { token: groupLinkToken } },
    joinEventWithName: { body: { token: groupLinkToken, rsvp: 'going', displayName: 'Mei' } },
    joinEventWithAccount: { body: { token: groupLinkToken, rsvp: 'going' } },
    blockParticipant: { participantId },
    createReport: { body: { targetType: 'message', targetId: messageId } },
  };
}

/** Returns `sendRequest` options that succeed on `populatedEvent` for a caller with the permission. */
export function buildValidRequest(endpointName, populatedEvent) {
  const { eventId, itemId, messageId, photoId, avatarId, blockId } = populatedEvent;
  return {
    eventId,
    itemId,
    messageId,
    photoId,
    avatarId,
    blockId,
    ...buildRequestFields(populatedEvent)[endpointName],
  };
}
