export const accountsMigration = `
  create table profile (
    id uuid primary key default gen_random_uuid(),
    phone text not null unique check (phone ~ '^[+][1-9][0-9]{5,16}$'),
    display_name text check (char_length(display_name) between 1 and 40),
    avatar_id uuid,
    is_rsvp_notification_enabled boolean not null default true,
    is_chat_notification_enabled boolean not null default true,
    is_reminder_notification_enabled boolean not null default true,
    saved_party jsonb,
    created_at timestamptz not null
  );

  create table session (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references profile on delete cascade,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on session (user_id);

  create table sign_in_code (
    phone_hash text primary key,
    code_hash text,
    expires_at timestamptz not null,
    wrong_attempt_count integer not null default 0,
    recent_send_times timestamptz[] not null default '{}'
  );

  create table rate_limit_counter (
    key text primary key,
    count integer not null,
    expires_at timestamptz not null
  );
`;
