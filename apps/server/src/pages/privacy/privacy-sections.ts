import {
  INVITEE_PHONE_RETENTION_DAYS,
  SESSION_IDLE_LIFETIME_DAYS,
  SIGN_IN_CODE_LIFETIME_SECONDS,
} from '@potluck/domain/limits';
import { NOTIFICATION_RETENTION_DAYS } from '@potluck/domain/notification';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';

/** Each statement describes what the code does. Update it with any change to stored or shared data. */
export const PRIVACY_SECTIONS = [
  {
    title: 'What we store',
    statements: [
      'Your phone number, name, optional profile photo and notification choices.',
      'Events, answers, party sizes, dietary needs, what people bring, messages and photos. We remember your latest party and dietary needs to offer them next time.',
      'The name and number of each person a host chooses to invite. The rest of their contacts never leave their device.',
      'People you block, reports you send, and an address for notifications on each device where you allow them.',
      'Photos are stored without their location or any other camera data.',
    ],
  },
  {
    title: 'Who sees it',
    statements: [
      'People on an event’s guest list see its details, names, answers, party sizes, list, chat and photos. Someone who is not going sees only the details.',
      'Only an event’s hosts see its guests’ phone numbers and who has which dietary need. Other guests see totals.',
      'Being invited reveals nothing about your account. Your profile name and photo appear in an event only after you take part in it while signed in.',
      'Anyone with your personal link can act as you in that event, and anyone with a group link can join it. A link’s preview shows the event’s name, date and cover.',
      'Anyone who can read the texts to your number can sign in as you. Delete your account before you give up the number.',
      'The people who run this service can reach stored data, and they read what is reported to them.',
    ],
  },
  {
    title: 'Services we use',
    statements: [
      'A text message provider receives your number and the texts we send you.',
      'Expo, and then Apple or Google, receive the notifications that they deliver to your phone. These can include names and the text of a message.',
      'Hosting providers hold the database and photo files for us.',
      'There are no ads, analytics or trackers. Cookies only keep you signed in and remember your invitations. Your device keeps a copy of your events for offline use until you sign out.',
    ],
  },
  {
    title: 'How long we keep it',
    statements: [
      'An event and everything in it: until its host deletes it, or deletes their account.',
      `The number of a guest without an account: ${INVITEE_PHONE_RETENTION_DAYS} days after the event.`,
      `Notifications: ${NOTIFICATION_RETENTION_DAYS} days.`,
      `A sign-in code works for ${SIGN_IN_CODE_LIFETIME_SECONDS / 60} minutes. You are signed out after ${SESSION_IDLE_LIFETIME_DAYS} days without use.`,
      'To limit abuse, we count requests against a scrambled form of your number and IP address for about a day.',
    ],
  },
  {
    title: 'Your choices',
    statements: [
      'To stop texts, open the link in one of ours and choose “Stop texting me”. We keep your number so that we remember this. Sign-in codes still arrive.',
      'You can block a person, and report a message, photo or event.',
      'You can delete your account in Settings, in the app or in a browser. That erases your name, number, profile photo and dietary needs, and deletes the events you host.',
      `Your messages and photos in other people’s events then show as “${FORMER_MEMBER_NAME}”, unless you choose to delete them too.`,
    ],
  },
];
