export const notificationsMigration = `
  create table push_device (
    token text primary key,
    user_id uuid not null references profile on delete cascade,
    session_id uuid not null references session on delete cascade,
    platform text not null check (platform in ('ios', 'android')),
    updated_at timestamptz not null
  );
  create index on push_device (user_id);
  create index on push_device (session_id);

  create table sms_opt_out (
    phone text primary key,
    created_at timestamptz not null
  );

  create table notification (
    id bigint generated always as identity primary key,
    type text not null,
    participant_id uuid references participant on delete cascade,
    actor_id uuid,
    details jsonb not null default '{}',
    deduplication_key text,
    message_sequence_number integer,
    previous_reminded_at timestamptz,
    is_read boolean not null default false,
    created_at timestamptz not null,

    deleted_event jsonb,
    user_id uuid references profile on delete cascade,
    phone text,

    channel text not null default 'push',
    sms_quota text,
    is_sms_counted boolean not null default false,
    next_attempt_at timestamptz not null,
    leased_until timestamptz,
    attempt_count integer not null default 0,
    outcome text
  );
  create index on notification (participant_id, id);
  create index on notification (user_id) where user_id is not null;
  create index on notification (channel, next_attempt_at, id) where outcome is null;
  create unique index on notification (participant_id, deduplication_key)
    where deduplication_key is not null;

  create table chat_burst (
    event_id uuid primary key references event on delete cascade,
    first_sequence_number integer not null
  );

  create table push_ticket (
    id text primary key,
    notification_id bigint not null references notification on delete cascade on update cascade,
    token text not null,
    is_failed boolean not null default false,
    next_check_at timestamptz,
    created_at timestamptz not null
  );
  create index on push_ticket (notification_id);
  create index on push_ticket (next_check_at) where next_check_at is not null;

  create index participant_hosts_index on participant (event_id) where role <> 'guest';
  create index event_active_start_index on event (starts_at) where status = 'active';
`;
