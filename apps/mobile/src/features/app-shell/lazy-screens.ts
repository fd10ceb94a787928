// Each import is a chunk of the browser build. Chunks are preloaded in this order.
import { createLazyScreen } from './create-lazy-screen';

export const MainTabs = createLazyScreen(() => import('../navigation/main-tabs'), 'MainTabs');
export const EventsScreen = createLazyScreen(
  () => import('../events/events-screen'),
  'EventsScreen',
);
export const EventTabsLayout = createLazyScreen(
  () => import('../event-detail/event-tabs-layout'),
  'EventTabsLayout',
);
export const GuestsScreen = createLazyScreen(
  () => import('../guests/guests-screen'),
  'GuestsScreen',
);
export const ItemsScreen = createLazyScreen(() => import('../items/items-screen'), 'ItemsScreen');
export const ChatScreen = createLazyScreen(() => import('../chat/chat-screen'), 'ChatScreen');
export const PhotosScreen = createLazyScreen(
  () => import('../photos/photos-screen'),
  'PhotosScreen',
);
export const MemoriesScreen = createLazyScreen(
  () => import('../memories/memories-screen'),
  'MemoriesScreen',
);
export const SettingsScreen = createLazyScreen(
  () => import('../settings/settings-screen'),
  'SettingsScreen',
);
export const SignInScreen = createLazyScreen(
  () => import('../auth/sign-in-screen'),
  'SignInScreen',
);
export const CreateEventScreen = createLazyScreen(
  () => import('../event-form/event-form-screens'),
  'CreateEventScreen',
);
export const EditEventScreen = createLazyScreen(
  () => import('../event-form/event-form-screens'),
  'EditEventScreen',
);
export const CopyEventScreen = createLazyScreen(
  () => import('../event-form/event-form-screens'),
  'CopyEventScreen',
);
export const InviteScreen = createLazyScreen(
  () => import('../invite/invite-screen'),
  'InviteScreen',
);
export const JoinScreen = createLazyScreen(() => import('../links/join-screen'), 'JoinScreen');
export const PersonalLinkScreen = createLazyScreen(
  () => import('../links/personal-link-screen'),
  'PersonalLinkScreen',
);
export const ShareScreen = createLazyScreen(() => import('../links/share-screen'), 'ShareScreen');
export const BlockedPeopleScreen = createLazyScreen(
  () => import('../moderation/blocked-people-screen'),
  'BlockedPeopleScreen',
);
export const ActivityScreen = createLazyScreen(
  () => import('../notifications/activity-screen'),
  'ActivityScreen',
);
export const ProfileSetupScreen = createLazyScreen(
  () => import('../profile/profile-setup-screen'),
  'ProfileSetupScreen',
);
export const DeleteAccountScreen = createLazyScreen(
  () => import('../settings/delete-account-screen'),
  'DeleteAccountScreen',
);
