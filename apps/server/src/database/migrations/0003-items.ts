export const itemsMigration = `
  create table item (
    id uuid primary key,
    event_id uuid not null references event on delete cascade,
    sort_index bigint generated always as identity,
    name text not null check (char_length(name) between 1 and 60),
    category text not null check (category in ('food', 'drink', 'supplies', 'other')),
    quantity_needed integer not null check (quantity_needed between 1 and 99),
    course text check (course in ('appetizer', 'main', 'side', 'dessert')),
    unit text not null default '' check (char_length(unit) <= 20),
    serving_count_per_unit integer check (serving_count_per_unit > 0),
    created_by uuid not null references participant on delete cascade,
    created_at timestamptz not null,
    check (course is null or category = 'food')
  );
  create index on item (event_id, sort_index);
  create index on item (created_by);

  create table item_claim (
    item_id uuid not null references item on delete cascade,
    participant_id uuid not null references participant on delete cascade,
    quantity integer not null check (quantity between 1 and 99),
    dish_name text not null default '' check (char_length(dish_name) <= 60),
    serving_count_per_unit integer check (serving_count_per_unit > 0),
    suitable_diets text[] not null default '{}',
    allergen_declarations jsonb not null default '{}',
    is_entered_by_host boolean not null default false,
    created_at timestamptz not null,
    primary key (item_id, participant_id)
  );
  create index on item_claim (participant_id);
`;
