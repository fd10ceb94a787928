export const eventsMigration = `
  -- PostgreSQL parses a table's checks again for every write, and a domain's only once.
  create domain nonempty_text as text check (value <> '');
  create domain event_name as nonempty_text check (char_length(value) <= 80);
  create domain display_name as nonempty_text check (char_length(value) <= 40);
  create domain event_status as text check (value in ('active', 'cancelled'));
  create domain participant_role as text check (value in ('host', 'cohost', 'guest'));
  create domain rsvp as text check (value in ('pending', 'going', 'maybe', 'declined'));
  create domain person_count as integer check (value >= 0);

  create table event (
    id uuid primary key,
    host_id uuid not null references profile on delete cascade,
    name event_name not null,
    description varchar(2000) not null default '',
    location_text varchar(200) not null default '',
    starts_at timestamptz not null,
    ends_at timestamptz check (ends_at > starts_at),
    time_zone text not null,
    cover_theme text not null,
    status event_status not null default 'active',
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
    role participant_role not null default 'guest',
    user_id uuid references profile on delete set null,
    has_account_acted boolean not null default false,
    phone text,
    contact_name varchar(100),
    display_name display_name,
    avatar_id uuid,
    rsvp rsvp not null default 'pending',
    responded_at timestamptz,
    is_rsvp_entered_by_host boolean not null default false,
    adult_count person_count not null default 1,
    child_count person_count not null default 0,
    dietary_need_counts jsonb not null default '{}',
    dietary_note varchar(200) not null default '',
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
    check (adult_count + child_count between 1 and 20),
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
