import { createTemporaryDatabase } from '@potluck/dev-server/local-postgres';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../database';
import { isTransientDatabaseError } from '../database-errors';

test('prepared statements recover after one transient failure when a migration changes their columns', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const database = createDatabase(databaseUrl, 1);
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase();
  });
  const firstQuery = sql`select * from sample where id = ${1}`;
  const secondQuery = sql`select * from sample where id > ${0}`;
  await sql`create table sample as select 1 as id`.execute(database);
  await firstQuery.execute(database);
  await secondQuery.execute(database);

  await sql`alter table sample add column name text`.execute(database);

  await expect(firstQuery.execute(database)).rejects.toSatisfy(isTransientDatabaseError);
  for (const query of [firstQuery, secondQuery]) {
    expect((await query.execute(database)).rows).toEqual([{ id: 1, name: null }]);
  }
});
