create table chat_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid references users on delete cascade,
  device_id uuid,
  store_id uuid not null references stores,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  product_ids uuid[] not null,
  reply_to uuid unique references chat_messages on delete cascade,
  reported boolean not null default false,
  created_at timestamptz not null,
  check ((user_id is null) <> (device_id is null))
);
create index chat_by_user on chat_messages (user_id, seq) where user_id is not null;
create index chat_by_device on chat_messages (device_id, seq) where device_id is not null;
create index guest_chat_by_age on chat_messages (created_at) where device_id is not null;

create table staff_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  store_id uuid not null references stores,
  thread_id uuid not null references users,
  sender_id uuid not null references users,
  text text not null,
  at timestamptz not null,
  read_at timestamptz
);
create index messages_by_thread on staff_messages (thread_id, seq);
create index messages_by_sender on staff_messages (sender_id);
create index messages_unread on staff_messages (thread_id) where read_at is null;

create table guidelines (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  title text not null,
  body text not null,
  updated_at timestamptz not null
);
create index guidelines_by_store on guidelines (store_id);

-- Finds the notices that quote a deleted account's messages.
create index notices_quoting on notices (subject_id) where subject in ('thread', 'reply');
