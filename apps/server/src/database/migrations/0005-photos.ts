export const photosMigration = `
  create table photo (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references event on delete cascade,
    sequence_number integer not null,
    uploader_id uuid not null references participant on delete cascade,
    storage_id text not null,
    content_hash text not null,
    width integer not null check (width between 1 and 2048),
    height integer not null check (height between 1 and 2048),
    thumbhash text not null,
    created_at timestamptz not null,
    unique (event_id, sequence_number),
    unique (event_id, content_hash)
  );
  create index on photo (uploader_id);
`;
