export const moderationMigration = `
  create table block (
    id uuid primary key default gen_random_uuid(),
    blocker_user_id uuid not null references profile on delete cascade,
    blocked_user_id uuid references profile on delete cascade,
    blocked_participant_id uuid references participant on delete cascade,
    display_name text not null,
    created_at timestamptz not null,
    check (num_nonnulls(blocked_user_id, blocked_participant_id) = 1),
    unique (blocked_user_id, blocker_user_id),
    unique (blocked_participant_id, blocker_user_id)
  );
  create index on block (blocker_user_id);

  create view blocked_participant as
    select blocker_user_id, blocked_participant_id as participant_id
    from block where blocked_participant_id is not null
    union all
    select block.blocker_user_id, participant.id
    from block join participant on participant.user_id = block.blocked_user_id;

  create table report (
    id integer generated always as identity primary key,
    event_id uuid not null references event on delete cascade,
    reporter_id uuid references participant on delete set null,
    target_type text not null check (target_type in ('message', 'photo', 'event')),
    target_id uuid not null,
    reason text not null check (char_length(reason) <= 500),
    created_at timestamptz not null,
    unique (reporter_id, target_type, target_id)
  );
  create index on report (event_id);
`;
