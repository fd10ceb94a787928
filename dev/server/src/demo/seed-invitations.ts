import {
  computeStartsAt,
  setHoursBeforeSeedTime,
  WEEKDAYS,
  type DemoContext,
} from './demo-context';
import { createDemoEvent } from './demo-event';

/** Alex is going and bringing something, and has not yet confirmed a change of time. */
async function seedPieSwap(demo: DemoContext): Promise<void> {
  setHoursBeforeSeedTime(demo, 170);
  const { host, inviteGuest, addItem } = await createDemoEvent(demo, 'mei', {
    name: 'Pie Swap',
    description: 'Bring two pies, go home with a slice of everything.',
    locationText: '9 Orchard Row',
    coverTheme: 'gingham',
    startsAt: computeStartsAt(demo, 20, WEEKDAYS.sunday, '15:00'),
  });
  const alex = await inviteGuest('alex', { rsvp: 'going', adultCount: 2 });
  const noor = await inviteGuest('noor', { rsvp: 'going' });
  await inviteGuest('sam', { rsvp: 'going', adultCount: 2 });
  await addItem(
    { name: 'Pies', course: 'dessert', quantityNeeded: 8 },
    [alex, { quantity: 2, dishName: 'Apple crumble pie' }],
    [noor, { quantity: 2, dishName: 'Key lime pie' }],
  );
  await addItem({ name: 'Coffee', category: 'drink' }, [host]);
  setHoursBeforeSeedTime(demo, 50);
  await host.callApi('updateEvent', {
    startsAt: computeStartsAt(demo, 20, WEEKDAYS.sunday, '13:00'),
  });
  await demo.jobRunner.runPendingJobs();
}

/** An event without food, which Alex may attend. */
async function seedRooftopDrinks(demo: DemoContext): Promise<void> {
  setHoursBeforeSeedTime(demo, 140);
  const { inviteGuest } = await createDemoEvent(demo, 'sam', {
    name: 'Rooftop Drinks',
    locationText: '80 Canal Street',
    coverTheme: 'stringLights',
    startsAt: computeStartsAt(demo, 34, WEEKDAYS.friday, '21:00'),
  });
  await inviteGuest('alex', { rsvp: 'maybe' });
  await inviteGuest('priya', { rsvp: 'going' });
  await inviteGuest('ben', { rsvp: 'going' });
}

/** Alex has not responded. */
async function seedSaturdaySupper(demo: DemoContext): Promise<void> {
  setHoursBeforeSeedTime(demo, 6);
  const { host, inviteGuest, addItem } = await createDemoEvent(demo, 'noor', {
    name: 'Saturday Supper',
    description: "Nothing fancy. I'm making lemon chicken.",
    locationText: '14 Alder Lane',
    coverTheme: 'citrus',
    startsAt: computeStartsAt(demo, 3, WEEKDAYS.saturday, '18:30'),
  });
  await inviteGuest('alex');
  const mei = await inviteGuest('mei', { rsvp: 'going' });
  await addItem({ name: 'Lemon chicken', course: 'main' }, [host]);
  await addItem({ name: 'Green salad', course: 'side' }, [mei]);
  await addItem({ name: 'Something sweet', course: 'dessert' });
}

export async function seedInvitations(demo: DemoContext): Promise<void> {
  await seedRooftopDrinks(demo);
  await seedPieSwap(demo);
  await seedSaturdaySupper(demo);
}
