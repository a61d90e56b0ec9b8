create table products (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  barcode text,
  name text not null,
  house text not null,
  size_ml integer,
  price numeric(11, 2) not null check (price >= 0),
  family text not null default '',
  notes_top text[] not null default '{}',
  notes_heart text[] not null default '{}',
  notes_base text[] not null default '{}',
  description text not null default '',
  archived boolean not null default false,
  on_hand integer not null default 0,
  reserved integer not null default 0,
  -- Counts changes of on_hand and reserved; updated_at follows the other columns.
  version integer not null default 0,
  updated_at timestamptz not null,
  constraint holds_are_backed check (reserved between 0 and on_hand),
  constraint barcode_is_unique unique (barcode, store_id)
) with (fillfactor = 80);
create index products_by_store on products (store_id);

create sequence reservation_closings;

create table reservations (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users on delete set null,
  store_id uuid not null references stores,
  product_id uuid not null references products,
  qty integer not null check (qty between 1 and 3),
  unit_price numeric(11, 2) not null,
  code text not null,
  status text not null default 'pending'
    check (status in ('pending', 'ready', 'collected', 'cancelled', 'expired')),
  created_at timestamptz not null,
  ready_at timestamptz,
  hold_until timestamptz,
  -- When to tell the managers of a pending hold, or remind the shopper of a ready one.
  remind_at timestamptz,
  closed_at timestamptz,
  closed_seq bigint,
  collected_qty integer,
  cancel_reason text,
  put_back_qty integer not null default 0,
  check ((status in ('pending', 'ready')) = (closed_seq is null)),
  check (status <> 'ready' or hold_until is not null)
);
create unique index active_codes on reservations (store_id, code) where closed_seq is null;
create index active_by_product on reservations (product_id) where closed_seq is null;
create index reservations_by_user on reservations (user_id, closed_seq);
create index closed_by_store on reservations (store_id, closed_seq) where closed_seq is not null;
create index closed_by_time on reservations (store_id, closed_at) where closed_at is not null;
create index reservations_to_put_back on reservations (store_id) where put_back_qty > 0;
create index reservations_to_expire on reservations (hold_until) where status = 'ready';
create index reservations_to_remind on reservations (remind_at) where remind_at is not null;

create table stock_movements (
  id bigint primary key generated always as identity,
  client_id uuid,
  product_id uuid not null references products,
  reason text not null,
  on_hand_change integer not null,
  reserved_change integer not null,
  actor_id uuid references users on delete set null,
  reservation_id uuid references reservations,
  at timestamptz not null
);
create index movements_by_product on stock_movements (product_id, id);
create index movements_by_actor on stock_movements (actor_id) where actor_id is not null;
create unique index movements_by_client_id on stock_movements (product_id, client_id) where client_id is not null;

create table stock_requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  store_id uuid not null references stores,
  product_id uuid not null references products,
  note text,
  status text not null default 'open' check (status in ('open', 'notified', 'closed', 'cancelled')),
  created_at timestamptz not null,
  told_at timestamptz
);
create unique index one_open_request on stock_requests (product_id, user_id) where status = 'open';
create index requests_by_user on stock_requests (user_id, seq);
create index requests_in_queue on stock_requests (store_id, status, told_at) where status in ('open', 'notified');

create table count_previews (
  store_id uuid not null references stores,
  file_hash text not null,
  on_hand jsonb not null,
  created_at timestamptz not null,
  primary key (store_id, file_hash)
);
