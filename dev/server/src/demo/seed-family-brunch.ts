import { MENU_TEMPLATES } from '@potluck/domain/menu/menu-templates';
import { sizeTemplate } from '@potluck/domain/menu/size-template';
import {
  computeStartsAt,
  setHoursBeforeSeedTime,
  WEEKDAYS,
  type DemoContext,
} from './demo-context';
import { createDemoEvent } from './demo-event';

const PLANNED_PERSON_COUNT = 6;

/** The headcount has outgrown a template, a Maybe guest has a claim, and a new location is unconfirmed. */
export async function seedFamilyBrunch(demo: DemoContext): Promise<void> {
  setHoursBeforeSeedTime(demo, 200);
  const { host, inviteGuest, addItem } = await createDemoEvent(demo, 'alex', {
    name: 'Family Brunch',
    locationText: 'Our place, 22 Birch Street',
    coverTheme: 'brunch',
    startsAt: computeStartsAt(demo, 42, WEEKDAYS.sunday, '11:00'),
  });
  const rsvp = 'going';
  const kofi = await inviteGuest('kofi', { rsvp, adultCount: 2, childCount: 2 });
  await inviteGuest('elena', { rsvp, adultCount: 4, dietaryNeedCounts: { gluten: 1 } });
  await inviteGuest('ben', { rsvp, adultCount: 2, childCount: 2 });
  const hiro = await inviteGuest('hiro', { rsvp: 'maybe', adultCount: 2 });

  for (const item of sizeTemplate(MENU_TEMPLATES.brunch, PLANNED_PERSON_COUNT)) {
    if (item.course === 'side') await addItem(item, [kofi]);
    else if (item.course === 'dessert') await addItem(item, [hiro]);
    else await addItem(item);
  }
  await host.callApi('updateEvent', { locationText: 'The garden room, 5 Maple Court' });
  await kofi.callApi('confirmScheduleChange', { scheduleRevision: 1 });
  await demo.jobRunner.runPendingJobs();
}
