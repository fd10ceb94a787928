import {
  computeStartsAt,
  setHoursBeforeSeedTime,
  WEEKDAYS,
  type DemoContext,
} from './demo-context';
import { createDemoEvent, type DemoEvent } from './demo-event';
import { DEMO_PEOPLE } from './demo-people';

/** With the host, nine households are going: 17 adults and 7 children. */
async function seedGuests(demo: DemoContext, { host, inviteGuest }: DemoEvent) {
  const iris = await inviteGuest('iris');
  demo.smsSender.failureKindByPhone.set(DEMO_PEOPLE.theo.phone, 'permanent');
  await inviteGuest('theo');
  demo.smsSender.failureKindByPhone.delete(DEMO_PEOPLE.theo.phone);
  const june = await inviteGuest('june');
  await host.callApi(
    'setRsvp',
    { rsvp: 'going', adultCount: 2 },
    { participantId: june.participantId },
  );
  await inviteGuest('ben', { rsvp: 'declined' });
  await inviteGuest('hiro', { rsvp: 'maybe', adultCount: 2 });

  const rsvp = 'going';
  const earlyGuests = {
    jordan: await inviteGuest('jordan', { rsvp }),
    mei: await inviteGuest('mei', { rsvp, childCount: 2 }),
    sam: await inviteGuest('sam', { rsvp, adultCount: 2 }),
    priya: await inviteGuest('priya', { rsvp, adultCount: 2, dietaryNeedCounts: { vegan: 2 } }),
    kofi: await inviteGuest('kofi', { rsvp, adultCount: 2, childCount: 2 }),
    elena: await inviteGuest('elena', { rsvp, adultCount: 4 }),
  };
  await host.callApi(
    'setParticipantRole',
    { role: 'cohost' },
    { participantId: earlyGuests.jordan.participantId },
  );

  setHoursBeforeSeedTime(demo, 25);
  await host.callApi('sendReminders', { participantId: iris.participantId });
  await demo.jobRunner.runPendingJobs();
  const [latestNotification] = (await host.callApi('listNotifications')).notifications;
  if (latestNotification)
    await host.callApi('markNotificationsRead', { throughId: latestNotification.id });

  setHoursBeforeSeedTime(demo, 3);
  const noor = await inviteGuest('noor', {
    rsvp,
    adultCount: 2,
    childCount: 3,
    dietaryNeedCounts: { peanut: 1 },
    dietaryNote: "Layla's peanut allergy is serious. We'll bring her EpiPen.",
  });
  return { ...earlyGuests, june, noor };
}

type Guests = Awaited<ReturnType<typeof seedGuests>>;

/** Leaves gaps for the planner to show: sides for 20, desserts for 16 and no vegan main. */
async function seedMenu(
  { host, addItem }: DemoEvent,
  { sam, noor, mei, priya, kofi, elena, june }: Guests,
) {
  await addItem({ name: 'Roast turkey', course: 'main', servingCountPerUnit: 24 }, [
    sam,
    { allergenDeclarations: { dairy: 'contains', peanut: 'madeWithout' } },
  ]);
  await addItem({ name: 'Maple roasted carrots', course: 'side' }, [
    priya,
    { suitableDiets: ['vegan'], allergenDeclarations: { peanut: 'madeWithout' } },
  ]);
  const itemId = await addItem({ name: 'Sage stuffing', course: 'side', servingCountPerUnit: 12 });
  await host.callApi(
    'setItemClaim',
    { quantity: 1 },
    { itemId, participantId: june.participantId },
  );
  await addItem({ name: 'Mashed potatoes', course: 'side', servingCountPerUnit: 12 });
  await addItem({ name: 'Pies', course: 'dessert', quantityNeeded: 3 }, [
    noor,
    {
      quantity: 2,
      dishName: 'Pecan pie',
      allergenDeclarations: { treeNut: 'contains', peanut: 'madeWithout' },
    },
  ]);
  await addItem(
    { name: 'Sparkling cider', category: 'drink', quantityNeeded: 6, unit: 'bottles' },
    [mei, { quantity: 2 }],
  );
  await addItem({ name: 'Red wine', category: 'drink', quantityNeeded: 3, unit: 'bottles' }, [
    elena,
    { quantity: 3 },
  ]);
  await addItem(
    { name: 'Folding chairs', category: 'supplies', quantityNeeded: 8 },
    [sam, { quantity: 4 }],
    [kofi, { quantity: 2 }],
  );
}

export async function seedFriendsgiving(demo: DemoContext): Promise<void> {
  setHoursBeforeSeedTime(demo, 100);
  const event = await createDemoEvent(demo, 'alex', {
    name: 'Friendsgiving',
    description: 'Come hungry. We eat at five, and there will be a table for the kids.',
    locationText: 'Our place, 22 Birch Street',
    coverTheme: 'harvest',
    startsAt: computeStartsAt(demo, 10, WEEKDAYS.thursday, '16:00'),
  });
  const guests = await seedGuests(demo, event);
  await seedMenu(event, guests);
  await event.sendMessages(
    [event.host, 'So glad you can all make it! The list is up, grab whatever you like.'],
    [guests.noor, 'Is there oven space for two pies?'],
    [event.host, "Yes, from three o'clock. The turkey rests then."],
    [guests.sam, "I have four folding chairs if we're short."],
    [guests.kofi, 'Two more from us.'],
    [guests.mei, "We'll be ten minutes late, start without us"],
  );
}
