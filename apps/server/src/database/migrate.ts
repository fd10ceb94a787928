import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { accountsMigration } from './migrations/0001-accounts';
import { eventsMigration } from './migrations/0002-events';
import { itemsMigration } from './migrations/0003-items';
import { chatMigration } from './migrations/0004-chat';
import { photosMigration } from './migrations/0005-photos';
import { notificationsMigration } from './migrations/0006-notifications';
import { moderationMigration } from './migrations/0007-moderation';
import { mergedParticipantsMigration } from './migrations/0008-merged-participants';
import { acceptedDeliveriesMigration } from './migrations/0009-accepted-deliveries';
import { deletedAccountRecordsMigration } from './migrations/0010-deleted-account-records';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

// A released migration never changes; a schema change appends a new one.
const migrations = {
  '0001-accounts': createMigration(accountsMigration),
  '0002-events': createMigration(eventsMigration),
  '0003-items': createMigration(itemsMigration),
  '0004-chat': createMigration(chatMigration),
  '0005-photos': createMigration(photosMigration),
  '0006-notifications': createMigration(notificationsMigration),
  '0007-moderation': createMigration(moderationMigration),
  '0008-merged-participants': createMigration(mergedParticipantsMigration),
  '0009-accepted-deliveries': createMigration(acceptedDeliveriesMigration),
  '0010-deleted-account-records': createMigration(deletedAccountRecordsMigration),
};

export function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
}

/** Kysely holds an advisory lock meanwhile, so several processes may start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw error;
}
