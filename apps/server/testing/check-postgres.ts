import { createTemporaryDatabase } from '@potluck/dev-server/local-postgres';

/** Ends the run with one line of advice, instead of one failure per test file. */
export default async function checkPostgres() {
  try {
    const { dropDatabase } = await createTemporaryDatabase();
    await dropDatabase();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
