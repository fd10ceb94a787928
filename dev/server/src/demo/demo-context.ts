import { convertToInstant, getLocalDate } from '@potluck/domain/event-time';
import type { Server } from '@potluck/server/build-server';
import { createSession } from '@potluck/server/features/auth/sessions';
import type { FakeClock } from '../fakes/fake-clock';
import type { FakeSmsSender } from '../fakes/fake-sms-sender';
import { createDemoClient, type DemoClient } from './demo-client';

export const DEMO_TIME_ZONE = 'America/New_York';
export const WEEKDAYS = { sunday: 0, thursday: 4, friday: 5, saturday: 6 } as const;

export interface DemoContext extends Server {
  clock: FakeClock;
  smsSender: FakeSmsSender;
  /** The real time; `clock` replays the days before it. */
  seedTime: Date;
}

export function setHoursBeforeSeedTime({ clock, seedTime }: DemoContext, hours: number): void {
  clock.setTime(seedTime);
  clock.advanceTime({ hours: -hours });
}

/** Returns `localTime` on the first `weekday` that is at least `minDayOffset` days from today. */
export function computeStartsAt(
  { seedTime }: DemoContext,
  minDayOffset: number,
  weekday: number,
  localTime: string,
): string {
  const date = new Date(`${getLocalDate(seedTime, DEMO_TIME_ZONE)}T00:00:00Z`);
  date.setUTCDate(date.getUTCDate() + minDayOffset);
  date.setUTCDate(date.getUTCDate() + ((weekday - date.getUTCDay() + 7) % 7));
  const instant = convertToInstant(`${getLocalDate(date, 'UTC')}T${localTime}`, DEMO_TIME_ZONE);
  if (!instant) throw new Error(`localTime ${localTime} does not exist in ${DEMO_TIME_ZONE}`);
  return instant.toISOString();
}

export async function signInPerson(
  demo: DemoContext,
  { name, phone }: { name: string; phone: string },
  eventId?: string,
): Promise<DemoClient> {
  const { token, profile } = await createSession(demo.context, phone);
  const client = createDemoClient(demo, `Bearer ${token}`, eventId);
  if (!profile.displayName) await client.callApi('updateProfile', { displayName: name });
  return client;
}
