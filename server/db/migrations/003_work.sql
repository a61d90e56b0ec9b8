create extension if not exists btree_gist;

create table shifts (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  staff_id uuid not null references users,
  start timestamptz not null,
  "end" timestamptz not null check ("end" > start),
  published boolean not null default false,
  -- Deferred, because a swap moves its two shifts one after the other.
  constraint shifts_do_not_overlap exclude using gist (staff_id with =, tstzrange(start, "end") with &&)
    deferrable initially deferred
);
create index shifts_by_store on shifts (store_id, start);

create table swap_offers (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  -- No foreign keys: a finished offer outlives a deleted shift.
  from_shift_id uuid not null,
  to_shift_id uuid not null,
  from_shift jsonb not null,
  to_shift jsonb not null,
  from_staff_id uuid not null references users,
  to_staff_id uuid not null references users,
  status text not null default 'offered'
    check (status in ('offered', 'accepted', 'approved', 'declined', 'rejected', 'cancelled')),
  created_at timestamptz not null,
  -- When the earlier of the two shifts starts.
  lapses_at timestamptz not null
);
create index swaps_by_store on swap_offers (store_id, created_at);
create index live_swaps on swap_offers (lapses_at) where status in ('offered', 'accepted');

create table time_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  staff_id uuid not null references users,
  store_id uuid not null references stores,
  shift_id uuid references shifts on delete set null,
  type text not null check (type in ('clock_in', 'break_start', 'break_end', 'clock_out', 'auto_clock_out')),
  at timestamptz not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  counted boolean not null,
  flags text[] not null,
  review jsonb,
  corrects_id uuid references time_entries,
  -- On a clock-in, when to look for its clock-out.
  check_at timestamptz
);
create index entries_by_staff on time_entries (staff_id, at);
create index entries_in_order on time_entries (staff_id, seq);
create index entries_by_store on time_entries (store_id, at);
create index entries_by_shift on time_entries (shift_id);
create index entries_to_review on time_entries (store_id) where flags <> '{}' and review is null;
create index entries_to_check on time_entries (check_at) where check_at is not null;
