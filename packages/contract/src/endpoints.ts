import { authEndpoints } from './auth';
import { chatEndpoints } from './chat';
import { eventDetailEndpoints } from './event-detail';
import { eventEndpoints } from './events';
import { exportEndpoints } from './exports';
import { invitationEndpoints } from './invitations';
import { itemEndpoints } from './items';
import { linkEndpoints } from './links';
import { moderationEndpoints } from './moderation';
import { notificationEndpoints } from './notifications';
import { photoEndpoints } from './photos';
import { profileEndpoints } from './profile';
import { reminderEndpoints } from './reminders';
import { rsvpEndpoints } from './rsvp';
import { serviceEndpoints } from './service';

/** Every HTTP endpoint. The server's routes and the app's client are typed from this table. */
export const endpoints = {
  ...authEndpoints,
  ...chatEndpoints,
  ...eventDetailEndpoints,
  ...eventEndpoints,
  ...exportEndpoints,
  ...invitationEndpoints,
  ...itemEndpoints,
  ...linkEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...photoEndpoints,
  ...profileEndpoints,
  ...reminderEndpoints,
  ...rsvpEndpoints,
  ...serviceEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
