export const acceptedDeliveriesMigration = `
  alter table notification add column is_accepted boolean not null default false;
`;
