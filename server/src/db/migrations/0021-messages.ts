export default `
create table conversations (
  id uuid primary key,
  listing_id uuid not null references listings,
  booking_id uuid unique references bookings,
  renter_id uuid not null references users,
  owner_id uuid not null references users,
  created_at timestamptz not null
);
create unique index conversations_by_listing on conversations (listing_id, renter_id) where booking_id is null;

create table conversation_members (
  conversation_id uuid not null references conversations,
  user_id uuid not null references users,
  latest_id uuid,
  read_up_to uuid,
  unread integer not null default 0,
  primary key (conversation_id, user_id)
);
create index conversation_members_by_user on conversation_members (user_id, latest_id);
create index conversation_members_unread on conversation_members (user_id) where unread > 0;

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations,
  sender_id uuid not null references users,
  client_id text not null,
  text text not null,
  photo_urls text[] not null,
  created_at timestamptz not null,
  unique (sender_id, conversation_id, client_id)
);
create index messages_by_conversation on messages (conversation_id, id);
`;
