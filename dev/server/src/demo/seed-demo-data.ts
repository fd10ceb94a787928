import { buildServer } from '@potluck/server/build-server';
import type { Database } from '@potluck/server/database/database';
import type { ServerDependencies } from '@potluck/server/infrastructure/server-context';
import { FakeClock } from '../fakes/fake-clock';
import type { FakeSmsSender } from '../fakes/fake-sms-sender';
import { createImageForm } from './create-image-form';
import { signInPerson, type DemoContext } from './demo-context';
import { DEMO_PEOPLE } from './demo-people';
import { renderPortrait } from './demo-scenes';
import { seedFamilyBrunch } from './seed-family-brunch';
import { seedFriendsgiving } from './seed-friendsgiving';
import { seedInvitations } from './seed-invitations';
import { seedMemories } from './seed-memories';

/** It exists only during seeding, when the database holds nothing that a user has entered. */
const MARKER_TABLE_NAME = 'unfinished_demo_seed';

async function deleteUnfinishedSeed(database: Database): Promise<void> {
  const tables = await database.introspection.getTables();
  if (!tables.some(({ name }) => name === MARKER_TABLE_NAME)) return;
  await database.deleteFrom('event').execute();
  await database.deleteFrom('profile').execute();
}

async function seedAvatars(demo: DemoContext): Promise<void> {
  const { alex, noor, sam, mei } = DEMO_PEOPLE;
  for (const [index, person] of [alex, noor, sam, mei].entries()) {
    const client = await signInPerson(demo, person);
    await client.callApi('uploadAvatar', await createImageForm({ svg: renderPortrait(index) }));
  }
}

/**
 * Fills a database that has no accounts. It uses a temporary server whose clock moves through the
 * past, because the API refuses to create an event that has already started.
 */
export async function seedDemoData(
  dependencies: ServerDependencies & { smsSender: FakeSmsSender },
): Promise<void> {
  const { database, smsSender } = dependencies;
  await deleteUnfinishedSeed(database);
  if (await database.selectFrom('profile').select('id').limit(1).executeTakeFirst()) return;

  await database.schema
    .createTable(MARKER_TABLE_NAME)
    .ifNotExists()
    .addColumn('id', 'integer')
    .execute();
  const seedTime = dependencies.clock.getNow();
  const clock = new FakeClock(seedTime);
  const demo = { ...(await buildServer({ ...dependencies, clock })), clock, smsSender, seedTime };
  try {
    await seedAvatars(demo);
    await seedMemories(demo);
    await seedFamilyBrunch(demo);
    await seedInvitations(demo);
    await seedFriendsgiving(demo);
    await demo.jobRunner.runPendingJobs();
    await database.schema.dropTable(MARKER_TABLE_NAME).execute();
  } finally {
    await demo.app.close();
  }
}
