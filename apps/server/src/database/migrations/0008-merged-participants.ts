export const mergedParticipantsMigration = `
  create table merged_participant (
    id uuid primary key,
    target_id uuid not null references participant on delete cascade,
    link_token text unique
  );
  create index on merged_participant (target_id);

  -- A merge joins two notes.
  alter table participant alter column dietary_note type text;
`;
