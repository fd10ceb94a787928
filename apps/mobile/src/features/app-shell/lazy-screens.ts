import { createLazyScreen } from './create-lazy-screen';

export const EventTabsLayout = createLazyScreen(
  (loaders) => loaders.eventTabsLayout().EventTabsLayout,
);
export const GuestsScreen = createLazyScreen((loaders) => loaders.guestsScreen().GuestsScreen);
export const ItemsScreen = createLazyScreen((loaders) => loaders.itemsScreen().ItemsScreen);
export const ChatScreen = createLazyScreen((loaders) => loaders.chatScreen().ChatScreen);
export const PhotosScreen = createLazyScreen((loaders) => loaders.photosScreen().PhotosScreen);
export const MemoriesScreen = createLazyScreen(
  (loaders) => loaders.memoriesScreen().MemoriesScreen,
);
export const SettingsScreen = createLazyScreen(
  (loaders) => loaders.settingsScreen().SettingsScreen,
);
export const CreateEventScreen = createLazyScreen(
  (loaders) => loaders.eventFormScreens().CreateEventScreen,
);
export const EditEventScreen = createLazyScreen(
  (loaders) => loaders.eventFormScreens().EditEventScreen,
);
export const CopyEventScreen = createLazyScreen(
  (loaders) => loaders.eventFormScreens().CopyEventScreen,
);
export const InviteScreen = createLazyScreen((loaders) => loaders.inviteScreen().InviteScreen);
export const JoinScreen = createLazyScreen((loaders) => loaders.joinScreen().JoinScreen);
export const PersonalLinkScreen = createLazyScreen(
  (loaders) => loaders.personalLinkScreen().PersonalLinkScreen,
);
export const ShareScreen = createLazyScreen((loaders) => loaders.shareScreen().ShareScreen);
export const BlockedPeopleScreen = createLazyScreen(
  (loaders) => loaders.blockedPeopleScreen().BlockedPeopleScreen,
);
export const ActivityScreen = createLazyScreen(
  (loaders) => loaders.activityScreen().ActivityScreen,
);
export const ProfileSetupScreen = createLazyScreen(
  (loaders) => loaders.profileSetupScreen().ProfileSetupScreen,
);
export const DeleteAccountScreen = createLazyScreen(
  (loaders) => loaders.deleteAccountScreen().DeleteAccountScreen,
);
