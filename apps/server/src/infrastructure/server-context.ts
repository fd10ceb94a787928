import type { FastifyBaseLogger } from 'fastify';
import type { PooledDatabase } from '../database/database';
import type { SessionTokenCodec } from './access/session-token';
import type { PhotoStorage } from './adapter-interfaces/photo-storage';
import type { PushSender } from './adapter-interfaces/push-sender';
import type { SmsSender } from './adapter-interfaces/sms-sender';
import type { ChangePublisher } from './changes/change-publisher';
import type { Clock } from './clock';
import type { Config } from './config/config';

/** What an entry point passes to `buildServer`. */
export interface ServerDependencies {
  config: Config;
  database: PooledDatabase;
  clock: Clock;
  smsSender: SmsSender;
  pushSender: PushSender;
  photoStorage: PhotoStorage;
}

/** The first parameter of every operation. */
export interface ServerContext extends ServerDependencies {
  logger: FastifyBaseLogger;
  changePublisher: ChangePublisher;
  sessionTokenCodec: SessionTokenCodec;
}
