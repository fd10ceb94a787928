import { randomUUID } from 'node:crypto';
import type { CreateEventInput } from '@potluck/contract/events';
import type { CreateItemInput, SetItemClaimInput } from '@potluck/contract/items';
import type { SetRsvpInput } from '@potluck/contract/rsvp';
import { createDemoClient, type DemoClient } from './demo-client';
import { DEMO_TIME_ZONE, signInPerson, type DemoContext } from './demo-context';
import { DEMO_PEOPLE, type PersonKey } from './demo-people';

export type DemoParticipant = DemoClient & { participantId: string };
export type HostKey = 'alex' | 'noor' | 'sam' | 'mei' | 'priya';
export type DemoEventFields = Omit<CreateEventInput, 'id' | 'timeZone'>;

export async function createDemoEvent(
  demo: DemoContext,
  hostKey: HostKey,
  eventFields: DemoEventFields,
) {
  const eventId = randomUUID();
  const host = await signInPerson(demo, DEMO_PEOPLE[hostKey], eventId);
  await host.callApi('createEvent', { ...eventFields, id: eventId, timeZone: DEMO_TIME_ZONE });

  async function openPersonalLink(participantId: string): Promise<DemoClient> {
    const { url } = await host.callApi('getSharedLink', undefined, { participantId });
    return createDemoClient(demo, `Link ${url.split('/').at(-1)}`, eventId);
  }

  /** A guest without an account acts through their personal link. */
  async function inviteGuest(
    personKey: PersonKey,
    rsvpInput?: SetRsvpInput,
  ): Promise<DemoParticipant> {
    const person = DEMO_PEOPLE[personKey];
    const { invitationResults } = await host.callApi('createInvitations', {
      invitees: [{ phone: person.phone, contactName: person.name, displayName: person.name }],
      shouldSendSms: !rsvpInput,
    });
    const participantId = invitationResults[0]?.participantId;
    if (!participantId) throw new Error(`demo person ${personKey} was not invited`);
    const guest = await (person.hasAccount
      ? signInPerson(demo, person, eventId)
      : openPersonalLink(participantId));
    if (rsvpInput) {
      demo.clock.advanceTime({ minutes: 47 });
      await guest.callApi('setRsvp', rsvpInput);
    } else {
      await demo.jobRunner.runPendingJobs();
    }
    return { ...guest, participantId };
  }

  async function addItem(
    itemFields: Pick<CreateItemInput, 'name'> & Partial<CreateItemInput>,
    ...claims: [claimant: DemoClient, claim?: Partial<SetItemClaimInput>][]
  ): Promise<string> {
    const itemId = randomUUID();
    await host.callApi('createItem', {
      category: 'food',
      quantityNeeded: 1,
      ...itemFields,
      id: itemId,
    });
    for (const [claimant, claim] of claims)
      await claimant.callApi('setItemClaim', { quantity: 1, ...claim }, { itemId });
    return itemId;
  }

  async function sendMessages(...messages: [author: DemoClient, body: string][]): Promise<void> {
    for (const [author, body] of messages) {
      demo.clock.advanceTime({ minutes: 4 });
      const { messages } = await author.callApi('sendMessage', { id: randomUUID(), body });
      await author.callApi('updateChatState', {
        lastReadSequenceNumber: messages[0].sequenceNumber,
      });
    }
  }

  return { host, inviteGuest, addItem, sendMessages };
}

export type DemoEvent = Awaited<ReturnType<typeof createDemoEvent>>;
