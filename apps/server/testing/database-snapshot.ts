import { sql } from 'kysely';

/** Copies every application table, so that a test can compare with the copy or return to it. */
export async function createDatabaseSnapshot(database) {
  // Creation order puts a referenced table before the tables that refer to it.
  const { rows } = await sql`
    select relname as table_name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'
    order by oid
  `.execute(database);
  const tableNames = rows.map(({ tableName }) => tableName);

  function executePerTable(buildStatement, separator = ';') {
    return sql.raw(tableNames.map(buildStatement).join(separator)).execute(database);
  }

  await sql`create schema snapshot`.execute(database);
  await executePerTable((name) => `create table snapshot.${name} as table ${name}`);

  async function listTablesWithRows(buildQuery) {
    const result = await executePerTable(
      (name) => `select '${name}' as table_name where exists (${buildQuery(name)})`,
      ' union all ',
    );
    return result.rows.map(({ tableName }) => tableName);
  }

  return {
    listChangedTables: () =>
      listTablesWithRows(
        (name) =>
          `(table ${name} except table snapshot.${name}) union all (table snapshot.${name} except table ${name})`,
      ),
    listTablesContaining: (text) =>
      listTablesWithRows((name) => `select from ${name} where ${name}::text like '%${text}%'`),
    async restoreTables() {
      await executePerTable((name) => `delete from ${name}`);
      await executePerTable(
        (name) => `insert into ${name} overriding system value table snapshot.${name}`,
      );
    },
  };
}
