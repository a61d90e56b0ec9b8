create extension if not exists unaccent;

create table stores (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  name text not null,
  address text not null,
  phone text not null,
  hours text not null,
  currency text not null,
  timezone text not null,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null default 150,
  staff_can_sell boolean not null default false,
  catalogue_version uuid not null default gen_random_uuid()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null for a deleted account whose work records remain under its name.
  phone text unique,
  name text not null,
  role text not null default 'shopper' check (role in ('shopper', 'staff', 'manager')),
  store_id uuid references stores,
  former_store_id uuid references stores,
  left_team_at timestamptz,
  -- A manager has added the number, but its owner has never signed in.
  unclaimed boolean not null default false,
  created_at timestamptz not null,
  check ((role = 'shopper') = (store_id is null))
);
create index users_by_store on users (store_id) where store_id is not null;
create index users_by_former_store on users (former_store_id) where former_store_id is not null;

-- One row for each signed-in device.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  refresh_token_hash text not null unique,
  clock_token_hash text unique,
  biometric_enabled boolean not null default false,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

create table sign_in_attempts (
  phone_hash text primary key,
  code_hash text,
  sent_at timestamptz,
  wrong_entries integer not null default 0,
  locked_until timestamptz
);

create table allowances (
  key text primary key,
  used integer not null,
  reset_at timestamptz not null
);
create index allowances_by_reset on allowances (reset_at);

create table notices (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  title text not null,
  body text not null,
  subject text not null,
  subject_id uuid,
  -- Someone else whose chat the notice quotes. It is never shown, and the notice goes with their account.
  quoted_user_id uuid,
  created_at timestamptz not null,
  read_at timestamptz,
  push_due_at timestamptz,
  push_attempts integer not null default 0
);
create index notices_by_user on notices (user_id, seq);
create index notices_by_quoted_user on notices (quoted_user_id) where quoted_user_id is not null;
create index notices_unread on notices (user_id) where read_at is null;
create index notices_to_push on notices (push_due_at) where push_due_at is not null;
