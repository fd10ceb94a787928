// The root of the browser build's deferred chunk. An `import()` per screen would make Metro move
// whatever two screens share into a chunk that blocks the first screen. Each `require` evaluates
// its module on the first call, and a browser preloads the modules in this order.
/* eslint-disable @typescript-eslint/no-require-imports */

export const MODULE_LOADERS = {
  eventTabsLayout: (): typeof import('../event-detail/event-tabs-layout') =>
    require('../event-detail/event-tabs-layout'),
  guestsScreen: (): typeof import('../guests/guests-screen') => require('../guests/guests-screen'),
  itemsScreen: (): typeof import('../items/items-screen') => require('../items/items-screen'),
  chatScreen: (): typeof import('../chat/chat-screen') => require('../chat/chat-screen'),
  photosScreen: (): typeof import('../photos/photos-screen') => require('../photos/photos-screen'),
  memoriesScreen: (): typeof import('../memories/memories-screen') =>
    require('../memories/memories-screen'),
  settingsScreen: (): typeof import('../settings/settings-screen') =>
    require('../settings/settings-screen'),
  eventFormScreens: (): typeof import('../event-form/event-form-screens') =>
    require('../event-form/event-form-screens'),
  inviteScreen: (): typeof import('../invite/invite-screen') => require('../invite/invite-screen'),
  joinScreen: (): typeof import('../links/join-screen') => require('../links/join-screen'),
  personalLinkScreen: (): typeof import('../links/personal-link-screen') =>
    require('../links/personal-link-screen'),
  shareScreen: (): typeof import('../links/share-screen') => require('../links/share-screen'),
  blockedPeopleScreen: (): typeof import('../moderation/blocked-people-screen') =>
    require('../moderation/blocked-people-screen'),
  activityScreen: (): typeof import('../notifications/activity-screen') =>
    require('../notifications/activity-screen'),
  profileSetupScreen: (): typeof import('../profile/profile-setup-screen') =>
    require('../profile/profile-setup-screen'),
  deleteAccountScreen: (): typeof import('../settings/delete-account-screen') =>
    require('../settings/delete-account-screen'),
  signInDependencies: (): typeof import('../auth/sign-in-dependencies') =>
    require('../auth/sign-in-dependencies'),
};
