// A participant without a name is the tombstone of a deleted account.
export const deletedAccountRecordsMigration = `
  delete from idempotency_record
  where principal_key like 'session:%'
    and not exists (select from profile where 'session:' || id = principal_key);
  delete from idempotency_record using participant
  where display_name is null and participant.event_id = idempotency_record.event_id
    and principal_key = 'link:' || id and removed_at is not null and user_id is null;
`;
