import {
  CamelCasePlugin,
  PostgresDialect,
  type KyselyConfig,
  type PluginTransformResultArgs,
  type PostgresPoolClient,
} from 'kysely';
import type { Statement } from './send-statement';

interface StatementSender {
  sendStatement(statement: Statement): Promise<unknown>;
  release(): void;
}

/** Converts identifiers only; `sendStatement` has converted the rows. */
class SnakeCaseIdentifierPlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs) {
    return result;
  }
}

const plugins = [new SnakeCaseIdentifierPlugin()];

/** Makes Kysely send its queries through `sendStatement`. */
export function createKyselyConfig(acquireSender: () => Promise<StatementSender>): KyselyConfig {
  async function acquireClient() {
    const { sendStatement, release } = await acquireSender();
    const sendQuery = (sql: string, parameters: unknown[] = []): unknown =>
      sendStatement({ sql, parameters });
    return { query: sendQuery, release } as PostgresPoolClient;
  }
  return {
    dialect: new PostgresDialect({ pool: { connect: acquireClient, async end() {} } }),
    plugins,
  };
}
