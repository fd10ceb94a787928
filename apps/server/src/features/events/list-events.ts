import type { EventSummary } from '@potluck/contract/events';
import { buildPhotoUrls } from '@potluck/contract/photos';
import { isPermitted } from '@potluck/domain/permissions';
import { sql } from 'kysely';
import { EFFECTIVE_END_SQL } from '../../database/expressions/effective-end';
import { formatInstantSql } from '../../database/expressions/format-instant';
import { getPermissionSubject } from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildUnreadMessageCountSql } from '../chat/unread-message-count';

interface PhotoPreviewRow {
  id: string;
  thumbhash: string;
}

interface EventSummaryRow extends Omit<EventSummary, 'coverPhoto' | 'recentPhotos'> {
  coverPhoto: PhotoPreviewRow | null;
  recentPhotos: PhotoPreviewRow[];
}

// In these fragments `participant` is the viewer's row.

const VIEWER_CLAIMS_SQL = sql`
  select coalesce(json_agg(
    json_build_object('itemId', item.id, 'itemName', item.name, 'quantity', quantity) order by sort_index
  ), '[]')
  from item_claim join item on item.id = item_id where participant_id = participant.id`;

const GOING_PERSON_COUNT_SQL = sql`
  select sum(guest.adult_count + guest.child_count)::integer from participant as guest
  where guest.event_id = event.id and guest.rsvp = 'going' and guest.removed_at is null`;

const VISIBLE_PHOTOS_SQL = sql`
  photo where photo.event_id = event.id and uploader_id not in (select participant_id from blocked)`;

const PHOTO_PREVIEWS_SQL = sql`
  select json_build_object('id', photo.id, 'thumbhash', thumbhash) from ${VISIBLE_PHOTOS_SQL}`;

const IS_BLOCKED_INVITATION_SQL = sql`
  participant.rsvp = 'pending' and exists (
    select from blocked where participant_id = host.id or participant_id in (
      select actor_id from notification
      where notification.participant_id = participant.id and type = 'invitation-received'))`;

function serializeSummary(
  { coverPhoto, recentPhotos, ...row }: EventSummaryRow,
  now: Date,
): EventSummary {
  const serializePreview = ({ id, thumbhash }: PhotoPreviewRow) => ({
    ...buildPhotoUrls(row.id, id),
    thumbhash,
  });
  const subject = getPermissionSubject(
    { role: row.viewerRole, rsvp: row.viewerRsvp, hasAccountActed: true },
    { type: 'session' },
  );
  const permissionInput = { subject, event: row, now };
  const canViewPhotos = isPermitted('viewPhotos', permissionInput);
  return {
    ...row,
    goingPersonCount: isPermitted('viewGuestsAndItems', permissionInput) ? row.goingPersonCount : 0,
    unreadMessageCount: isPermitted('viewChat', permissionInput) ? row.unreadMessageCount : 0,
    photoCount: canViewPhotos ? row.photoCount : 0,
    coverPhoto: canViewPhotos && coverPhoto ? serializePreview(coverPhoto) : null,
    recentPhotos: recentPhotos
      .filter(({ id }) => canViewPhotos && id !== coverPhoto?.id)
      .map(serializePreview),
  };
}

/**
 * `upcoming` has every event that has not ended, soonest first. `past` has the ended, active
 * events that the user hosted or went to, latest first.
 */
export async function listEvents(
  { database, clock }: ServerContext,
  { userId }: { userId: string },
  period: 'upcoming' | 'past',
): Promise<EventSummary[]> {
  const now = clock.getNow();
  const periodSql =
    period === 'upcoming'
      ? sql`${EFFECTIVE_END_SQL} > ${now} order by event.starts_at, event.id`
      : sql`${EFFECTIVE_END_SQL} <= ${now} and event.status = 'active' and participant.rsvp = 'going'
          order by event.starts_at desc, event.id`;
  const { rows } = await sql<EventSummaryRow>`
    with blocked as materialized (
      select participant_id from blocked_participant where blocker_user_id = ${userId}
    )
    select event.id, event.version as event_version, event.name, event.cover_theme, event.status,
      ${formatInstantSql('event.starts_at')} as starts_at, ${formatInstantSql('event.ends_at')} as ends_at,
      event.time_zone, event.location_text, host.display_name as host_name,
      participant.id as viewer_participant_id, participant.role as viewer_role,
      participant.rsvp as viewer_rsvp,
      (${VIEWER_CLAIMS_SQL}) as viewer_claims,
      (${GOING_PERSON_COUNT_SQL}) as going_person_count,
      ${buildUnreadMessageCountSql(sql`participant.user_id`)} as unread_message_count,
      (select count(*)::integer from ${VISIBLE_PHOTOS_SQL}) as photo_count,
      (${PHOTO_PREVIEWS_SQL} order by sequence_number limit 1) as cover_photo,
      to_json(array(${PHOTO_PREVIEWS_SQL} order by sequence_number desc limit 2)) as recent_photos
    from participant
    join event on event.id = participant.event_id
    join participant as host on host.event_id = event.id and host.role = 'host'
    where participant.user_id = ${userId} and participant.removed_at is null
      and not (${IS_BLOCKED_INVITATION_SQL}) and ${periodSql}
  `.execute(database);
  return rows.map((row) => serializeSummary(row, now));
}
