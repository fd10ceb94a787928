import { DEFAULT_EVENT_DURATION_HOURS } from '@potluck/domain/event-phase';
import { sql } from 'kysely';

/** The instant at which the `event` row of the enclosing query becomes past in `getEventPhase`. */
export const EFFECTIVE_END_SQL = sql`
  coalesce(event.ends_at, event.starts_at + ${sql.lit(DEFAULT_EVENT_DURATION_HOURS)} * interval '1 hour')`;
