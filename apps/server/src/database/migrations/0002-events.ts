export const eventsMigration = `
  create table event (
    id uuid primary key,
    host_id uuid not null references profile on delete cascade,
    name text not null check (char_length(name) between 1 and 80),
    description text not null default '' check (char_length(description) <= 2000),
    location_text text not null default '' check (char_length(location_text) <= 200),
    starts_at timestamptz not null,
    ends_at timestamptz check (ends_at > starts_at),
    time_zone text not null,
    cover_theme text not null,
    status text not null default 'active' check (status in ('active', 'cancelled')),
    version integer not null default 1,
    last_message_sequence_number integer not null default 0,
    schedule_revision integer not null default 0,
    previous_schedule jsonb,
    group_link_token text unique,
    created_at timestamptz not null,
    updated_at timestamptz not null
  ) with (fillfactor = 80);
  create index on event (host_id);

  create table participant (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references event on delete cascade,
    role text not null default 'guest' check (role in ('host', 'cohost', 'guest')),
    user_id uuid references profile on delete set null,
    has_account_acted boolean not null default false,
    phone text,
    contact_name text check (char_length(contact_name) <= 100),
    display_name text check (char_length(display_name) between 1 and 40),
    avatar_id uuid,
    rsvp text not null default 'pending' check (rsvp in ('pending', 'going', 'maybe', 'declined')),
    responded_at timestamptz,
    is_rsvp_entered_by_host boolean not null default false,
    adult_count integer not null default 1,
    child_count integer not null default 0,
    dietary_need_counts jsonb not null default '{}',
    dietary_note text not null default '' check (char_length(dietary_note) <= 200),
    last_reminded_at timestamptz,
    reminder_count integer not null default 0,
    delivery_status text not null default 'none',
    sms_link_token text unique,
    shared_link_token text unique,
    confirmed_schedule_revision integer not null default 0,
    last_read_sequence_number integer not null default 0,
    is_chat_muted boolean not null default false,
    removed_at timestamptz,
    created_at timestamptz not null,
    check (adult_count >= 0 and child_count >= 0 and adult_count + child_count between 1 and 20),
    check (role <> 'host' or rsvp = 'going')
  ) with (fillfactor = 80);
  create index on participant (event_id);
  create index on participant (user_id, event_id) where user_id is not null;
  create index on participant (phone) where phone is not null;
  create unique index on participant (event_id) where role = 'host';
  create unique index on participant (event_id, phone) where removed_at is null;
  create unique index on participant (event_id, user_id) where removed_at is null;

  create table idempotency_record (
    event_id uuid not null references event on delete cascade,
    principal_key text not null,
    idempotency_key text not null,
    response jsonb not null,
    primary key (event_id, principal_key, idempotency_key)
  );
`;
