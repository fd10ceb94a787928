import type { FastifyInstance } from 'fastify';
import type { Route } from './http/define-route';
import type { QueueWorker, ScheduledTask } from './job-runner';
import type { ServerContext } from './server-context';

/** What one feature contributes to the server. */
export interface Feature {
  routes?: Route[];
  /** Registers HTTP routes outside the contract, such as pages, in a Fastify scope of their own. */
  registerHttp?(app: FastifyInstance, context: ServerContext): Promise<void>;
  queueWorkers?: QueueWorker[];
  scheduledTasks?: ScheduledTask[];
}
