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
`;
