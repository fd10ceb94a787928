import type { Party } from '@potluck/domain/party';
import type { Generated } from 'kysely';

export interface AccountTables {
  profile: {
    id: Generated<string>;
    phone: string;
    displayName: string | null;
    avatarId: string | null;
    isRsvpNotificationEnabled: Generated<boolean>;
    isChatNotificationEnabled: Generated<boolean>;
    isReminderNotificationEnabled: Generated<boolean>;
    savedParty: Party | null;
    createdAt: Date;
  };
  session: {
    id: Generated<string>;
    userId: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  signInCode: {
    phoneHash: string;
    /** `null` once the code is used; the row stays for the send limits. */
    codeHash: string | null;
    expiresAt: Date;
    wrongAttemptCount: Generated<number>;
    recentSendTimes: Generated<Date[]>;
  };
  rateLimitCounter: {
    key: string;
    count: number;
    expiresAt: Date;
  };
}
