export const chatMigration = `
  create table chat_message (
    id uuid primary key,
    event_id uuid not null references event on delete cascade,
    sequence_number integer not null,
    author_id uuid not null references participant on delete cascade,
    body text not null check (char_length(body) <= 2000),
    is_via_link boolean not null,
    deleted_in_event_version integer,
    created_at timestamptz not null,
    unique (event_id, sequence_number),
    check ((body = '') = (deleted_in_event_version is not null))
  );
  create index on chat_message (author_id);
  create index on chat_message (event_id, deleted_in_event_version)
    where deleted_in_event_version is not null;
`;
