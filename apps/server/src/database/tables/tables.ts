import type { AccountTables } from './accounts';
import type { ChatTables } from './chat';
import type { EventTables } from './events';
import type { ItemTables } from './items';
import type { ModerationTables } from './moderation';
import type { NotificationTables } from './notifications';
import type { PhotoTables } from './photos';

export interface Tables
  extends
    AccountTables,
    ChatTables,
    EventTables,
    ItemTables,
    ModerationTables,
    NotificationTables,
    PhotoTables {}
