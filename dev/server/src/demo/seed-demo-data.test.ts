import { formatCourseStatus, formatNeedCoverage } from '@potluck/domain/menu/coverage-text';
import { computeMenuCoverage } from '@potluck/domain/menu/menu-coverage';
import { suggestQuantities } from '@potluck/domain/menu/quantity-suggestions';
import { isConfirmationDue } from '@potluck/domain/schedule-change';
import { signInUser } from '@potluck/server/testing/test-data';
import { createTestServer } from '@potluck/server/testing/test-server';
import { expect, test, vi } from 'vitest';
import { DEMO_PEOPLE } from './demo-people';
import { seedDemoData } from './seed-demo-data';

const server = await createTestServer({ environment: { LOG_LEVEL: 'silent' } });

test('seeds invitations, a menu with gaps and past albums once, also after an interruption', async () => {
  const writeFile = vi.spyOn(server.photoStorage, 'writeFile').mockImplementation(async (key) => {
    if (key.startsWith('events/')) throw new Error('disk full');
  });
  await expect(seedDemoData(server)).rejects.toThrow('uploadPhoto');
  writeFile.mockRestore();
  await seedDemoData(server);
  await seedDemoData(server);
  const alex = await signInUser(server, DEMO_PEOPLE.alex.name, DEMO_PEOPLE.alex.phone);

  const { events } = await alex.callApi('listEvents');
  expect(events).toMatchObject([
    { name: 'Saturday Supper', viewerRsvp: 'pending' },
    { name: 'Friendsgiving', viewerRole: 'host', goingPersonCount: 24, unreadMessageCount: 3 },
    { name: 'Pie Swap', viewerClaims: [{ quantity: 2 }] },
    { name: 'Rooftop Drinks', viewerRsvp: 'maybe' },
    { name: 'Family Brunch', viewerRole: 'host', goingPersonCount: 13 },
  ]);

  const detail = await alex.callApi('getEvent', { eventId: events[1].id });
  const { courses, needs } = computeMenuCoverage(detail);
  expect(courses.map(formatCourseStatus)).toEqual(['Enough', 'for 20', 'for 16']);
  expect(needs.map(formatNeedCoverage)).toContain('2 vegans, no vegan main yet');
  const failedGuests = detail.participants.filter(
    ({ deliveryStatus }) => deliveryStatus === 'failed',
  );
  expect(failedGuests).toMatchObject([{ displayName: 'Theo Park' }]);
  expect(server.smsSender.listEventSmsBodies(DEMO_PEOPLE.iris.phone)).toHaveLength(2);

  const brunch = await alex.callApi('getEvent', { eventId: events[4].id });
  expect(suggestQuantities(brunch.items, 13)).toMatchObject([{ item: { name: 'Pastries' } }]);
  expect(
    brunch.participants.filter((guest) => isConfirmationDue(guest, brunch.event)),
  ).toHaveLength(3);

  const pastList = await alex.callApi('listEvents', { query: { period: 'past' } });
  expect(pastList.events.map(({ photoCount }) => photoCount)).toEqual([12, 4, 0, 2]);
});
