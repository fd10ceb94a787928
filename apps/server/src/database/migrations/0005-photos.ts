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

  create table unreferenced_image (
    storage_id text primary key,
    event_id uuid,
    delete_after timestamptz not null default '-infinity',
    has_deletion_started boolean not null default false
  );

  -- Triggers also see cascades, so no way of deleting a row leaves its files behind.
  create function release_photo_image() returns trigger language plpgsql as $$
  begin
    insert into unreferenced_image (storage_id, event_id)
    values (old.storage_id, old.event_id) on conflict do nothing;
    return null;
  end $$;
  create trigger release_photo_image after delete on photo
    for each row execute function release_photo_image();

  create function release_avatar_image() returns trigger language plpgsql as $$
  begin
    if new.avatar_id is distinct from old.avatar_id then
      insert into unreferenced_image (storage_id) values (old.avatar_id) on conflict do nothing;
    end if;
    return null;
  end $$;
  create trigger release_avatar_image after delete or update of avatar_id on profile
    for each row when (old.avatar_id is not null) execute function release_avatar_image();
`;
