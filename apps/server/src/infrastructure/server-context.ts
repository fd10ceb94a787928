import type { FastifyBaseLogger } from 'fastify';
import type { PooledDatabase } from '../database/database';
import type { ChangePublisher } from './change-publisher';
import type { Clock } from './clock';
import type { Config } from './config';
import type { PhotoStorage } from './photo-storage';
import type { PushSender } from './push-sender';
import type { SessionTokenCodec } from './session-token';
import type { SmsSender } from './sms-sender';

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
