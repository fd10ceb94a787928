import type { Rsvp } from './participant';

export interface PartySize {
  adultCount: number;
  childCount: number;
}

export interface RsvpHeadcount extends PartySize {
  /** `adultCount + childCount` */
  personCount: number;
  /** Participants with this RSVP, the host included. */
  invitationCount: number;
}

export type Headcount = Record<Rsvp, RsvpHeadcount>;

export function countPeople({ adultCount, childCount }: PartySize): number {
  return adultCount + childCount;
}

function createEmptyHeadcount(): RsvpHeadcount {
  return { adultCount: 0, childCount: 0, personCount: 0, invitationCount: 0 };
}

export function computeHeadcount(participants: readonly (PartySize & { rsvp: Rsvp })[]): Headcount {
  const headcount = {
    going: createEmptyHeadcount(),
    maybe: createEmptyHeadcount(),
    pending: createEmptyHeadcount(),
    declined: createEmptyHeadcount(),
  };
  for (const participant of participants) {
    const rsvpHeadcount = headcount[participant.rsvp];
    rsvpHeadcount.adultCount += participant.adultCount;
    rsvpHeadcount.childCount += participant.childCount;
    rsvpHeadcount.personCount += countPeople(participant);
    rsvpHeadcount.invitationCount += 1;
  }
  return headcount;
}
