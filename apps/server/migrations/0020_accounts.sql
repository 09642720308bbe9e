create table organizations (
  org_id uuid not null unique,
  id uuid not null check (id = org_id),
  version bigint not null,
  name text not null,
  time_zone text not null,
  currency text not null,
  created_at timestamptz not null,
  primary key (org_id, id)
);
call secure_table('organizations');
create policy admin_updates on organizations as restrictive for update using ((select is_admin()));

create table users (
  id uuid primary key,
  -- Trimmed and lower-cased by the server.
  email text not null unique,
  -- Null until the user accepts an invitation.
  password_hash text
);
call restrict_to_owner('users');

create table members (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  version bigint not null,
  user_id uuid not null references users,
  display_name text not null,
  role text not null check (role in ('technician', 'manager')),
  is_admin boolean not null check (role = 'manager' or not is_admin),
  active boolean not null,
  primary key (org_id, id),
  unique (org_id, user_id)
);
-- Sign-in has no organization picker, so a user is active in one organization at a time.
create unique index members_one_active_per_user on members (user_id) where active;
create index on members (org_id, version, id);
call secure_table('members');
create policy admin_inserts on members as restrictive for insert with check ((select is_admin()));
create policy admin_updates on members as restrictive for update using ((select is_admin()));

create table sessions (
  id uuid primary key,
  org_id uuid not null,
  member_id uuid not null,
  -- The SHA-256 of the sign-in token.
  token_hash text not null unique,
  expires_at timestamptz not null,
  foreign key (org_id, member_id) references members
);
create index on sessions (org_id, member_id);
call restrict_to_owner('sessions');
