import { MARKUP_TEXT } from './sweep-scenario';

interface SweepEntry {
  /** A `:name` segment takes the scenario's value of that name. */
  path: string;
  /** Appears only once the content has loaded. */
  expectedText: string;
  userName?: 'host' | 'unnamedUser' | 'visitor';
  /** The server renders a page at the same path, so only the app's router reaches the screen. */
  isClientNavigation?: boolean;
}

const EVENT_PATH = '/events/:eventId';

/** Keyed by route file, relative to `apps/mobile/src/app`. */
export const APP_ROUTE_ENTRIES: Record<string, SweepEntry> = {
  'sign-in.tsx': { path: '/sign-in', expectedText: 'Send code', userName: 'visitor' },
  'profile-setup.tsx': {
    path: '/profile-setup',
    expectedText: 'Your name',
    userName: 'unnamedUser',
  },
  '+not-found.tsx': { path: '/unknown', expectedText: "We can't find that page" },
  '(tabs)/index.tsx': { path: '/', expectedText: MARKUP_TEXT },
  '(tabs)/memories.tsx': { path: '/memories', expectedText: MARKUP_TEXT },
  '(tabs)/settings.tsx': { path: '/settings', expectedText: MARKUP_TEXT },
  'activity.tsx': { path: '/activity', expectedText: MARKUP_TEXT },
  'settings/blocked.tsx': { path: '/settings/blocked', expectedText: MARKUP_TEXT },
  'settings/delete-account.tsx': { path: '/settings/delete-account', expectedText: MARKUP_TEXT },
  'events/[eventId]/(tabs)/index.tsx': { path: EVENT_PATH, expectedText: MARKUP_TEXT },
  'events/[eventId]/(tabs)/guests.tsx': {
    path: `${EVENT_PATH}/guests`,
    expectedText: 'people going',
  },
  'events/[eventId]/(tabs)/items.tsx': { path: `${EVENT_PATH}/items`, expectedText: "I'll bring" },
  'events/[eventId]/(tabs)/chat.tsx': { path: `${EVENT_PATH}/chat`, expectedText: 'via link' },
  'events/[eventId]/(tabs)/photos.tsx': { path: `${EVENT_PATH}/photos`, expectedText: '1 photo' },
  'events/[eventId]/invite.tsx': { path: `${EVENT_PATH}/invite`, expectedText: 'Import a list' },
  'events/[eventId]/share.tsx': { path: `${EVENT_PATH}/share`, expectedText: 'Replace the link' },
  'events/[eventId]/edit.tsx': { path: `${EVENT_PATH}/edit`, expectedText: MARKUP_TEXT },
  'events/[eventId]/host-again.tsx': { path: `${EVENT_PATH}/host-again`, expectedText: 'Start' },
  'events/new.tsx': { path: '/events/new', expectedText: 'Event name' },
  'j/[token].tsx': {
    path: '/j/:groupLinkToken',
    expectedText: MARKUP_TEXT,
    userName: 'visitor',
    isClientNavigation: true,
  },
  // A valid token redirects to the event's tabs.
  'i/[token].tsx': {
    path: `/i/${'x'.repeat(22)}`,
    expectedText: 'This link no longer works',
    userName: 'visitor',
    isClientNavigation: true,
  },
};

/** Keyed by page file, relative to `apps/server/src/pages`. */
export const SERVER_PAGE_ENTRIES: Record<string, SweepEntry> = {
  // Precedes the invitation, whose cookie makes the group link redirect.
  'join/join-page.tsx': {
    path: '/j/:groupLinkToken',
    expectedText: MARKUP_TEXT,
    userName: 'visitor',
  },
  'invitation/invitation-page.tsx': {
    path: '/i/:personalLinkToken',
    expectedText: MARKUP_TEXT,
    userName: 'visitor',
  },
  'link-page/link-page-scope.tsx': {
    path: '/i/unknown',
    expectedText: 'This link no longer works',
  },
  'join/poster-route.tsx': { path: '/posters/:groupLinkToken', expectedText: MARKUP_TEXT },
  'print/checklist-page.tsx': {
    path: `/api${EVENT_PATH}/checklist.html`,
    expectedText: MARKUP_TEXT,
  },
  'print/dish-cards-page.tsx': {
    path: `/api${EVENT_PATH}/dish-cards.html`,
    expectedText: MARKUP_TEXT,
  },
  'privacy/privacy-page.tsx': { path: '/privacy', expectedText: 'Privacy' },
};
