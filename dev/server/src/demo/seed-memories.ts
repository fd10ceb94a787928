import type { CoverTheme } from '@potluck/domain/cover-theme';
import { renderCoverSvg } from '@potluck/theme/covers/render-cover-svg';
import { createImageForm, type DemoImage } from './create-image-form';
import { computeStartsAt, WEEKDAYS, type DemoContext } from './demo-context';
import { createDemoEvent, type DemoEventFields, type HostKey } from './demo-event';
import { renderGroupScene, renderLakeScene } from './demo-scenes';

interface PastEvent extends Omit<DemoEventFields, 'startsAt'> {
  hostKey: HostKey;
  dayOffset: number;
  localTime: string;
  dishName: string;
  images: DemoImage[];
}

const ATTENDEE_KEYS = ['alex', 'noor', 'sam', 'mei'] as const;

function listCoverCrops(theme: CoverTheme): DemoImage[] {
  const svg = renderCoverSvg(theme);
  return [{ svg }, { svg, cropSide: 'left' }, { svg, cropSide: 'right' }];
}

const PAST_EVENTS: PastEvent[] = [
  {
    name: 'Cabin Weekend',
    hostKey: 'sam',
    dayOffset: -400,
    localTime: '17:00',
    coverTheme: 'winter',
    locationText: 'Pine Hollow',
    dishName: 'Chili',
    images: [{ svg: renderGroupScene('night', [2, 0, 3]) }, { svg: renderLakeScene('night') }],
  },
  {
    name: 'Pancake Brunch',
    hostKey: 'noor',
    dayOffset: -84,
    localTime: '10:30',
    coverTheme: 'brunch',
    locationText: '14 Alder Lane',
    dishName: 'Fruit salad',
    images: [],
  },
  {
    name: "Mei's Birthday",
    hostKey: 'mei',
    dayOffset: -56,
    localTime: '19:00',
    coverTheme: 'birthday',
    locationText: '9 Orchard Row',
    dishName: 'Raspberry cake',
    images: [...listCoverCrops('birthday'), { svg: renderGroupScene('night', [3, 1]) }],
  },
  {
    name: 'Lakeside Cookout',
    hostKey: 'alex',
    dayOffset: -28,
    localTime: '15:00',
    coverTheme: 'gingham',
    locationText: 'Willow Lake, north shore',
    dishName: 'Strawberry tart',
    images: [
      { svg: renderGroupScene('sunset', [4, 1, 0, 3, 2]) },
      ...listCoverCrops('barbecue').slice(0, 2),
      { svg: renderLakeScene('noon') },
      ...listCoverCrops('gingham'),
      { svg: renderGroupScene('noon', [1, 2, 3]) },
      { svg: renderLakeScene('sunset') },
      { svg: renderGroupScene('night', [0, 4]) },
      { svg: renderCoverSvg('citrus') },
      { svg: renderLakeScene('night') },
    ],
  },
];

async function seedPastEvent(demo: DemoContext, pastEvent: PastEvent): Promise<void> {
  const { hostKey, dayOffset, localTime, dishName, images, ...eventFields } = pastEvent;
  const startsAt = computeStartsAt(demo, dayOffset, WEEKDAYS.saturday, localTime);
  demo.clock.setTime(startsAt);
  demo.clock.advanceTime({ days: -7 });
  const { host, inviteGuest, addItem, sendMessages } = await createDemoEvent(demo, hostKey, {
    ...eventFields,
    startsAt,
  });
  const attendees = [host];
  for (const personKey of ATTENDEE_KEYS) {
    if (personKey !== hostKey)
      attendees.push(await inviteGuest(personKey, { rsvp: 'going', adultCount: 2 }));
  }
  await addItem({ name: dishName }, [host]);
  await demo.jobRunner.runPendingJobs();

  demo.clock.setTime(startsAt);
  for (const [index, image] of images.entries()) {
    demo.clock.advanceTime({ minutes: 23 });
    await attendees[index % attendees.length]?.callApi('uploadPhoto', await createImageForm(image));
  }
  await sendMessages([host, 'Thank you all for coming! Add your photos when you get home.']);
  for (const attendee of attendees)
    await attendee.callApi('updateChatState', { lastReadSequenceNumber: 1 });
}

export async function seedMemories(demo: DemoContext): Promise<void> {
  for (const pastEvent of PAST_EVENTS) await seedPastEvent(demo, pastEvent);
}
