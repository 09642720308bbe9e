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
  -- Null when no password signs the user in.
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
create index on members (user_id);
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

-- An invitation names an email, not a user, so it neither affects nor reveals an account until it is accepted.
create table invitations (
  org_id uuid not null references organizations (org_id),
  id uuid not null,
  email text not null,
  display_name text not null,
  role text not null check (role in ('technician', 'manager')),
  is_admin boolean not null check (role = 'manager' or not is_admin),
  location_ids uuid[] not null,
  -- The payload of the mail job. A resend replaces it, so the earlier job finds no row.
  mail_id uuid not null unique,
  -- The mail job sets the remaining columns.
  code_hash text,
  expires_at timestamptz,
  sent_at timestamptz,
  has_mail_failed boolean not null default false,
  primary key (org_id, id),
  unique (email, org_id)
);
call secure_table('invitations', '(select is_admin())');
grant delete on invitations to inventory_request;

-- Every request inserts a row, whether or not its email has an account. The columns are as in invitations.
create table password_resets (
  mail_id uuid primary key,
  email text not null,
  code_hash text,
  expires_at timestamptz,
  sent_at timestamptz,
  has_mail_failed boolean not null default false
);
create index on password_resets (email);
call restrict_to_owner('password_resets');

-- The attempts that count toward a rate limit. Emails are hashed, because people mistype passwords there.
create table counted_attempts (
  action text not null,
  email_hash text not null,
  source text not null,
  expires_at timestamptz not null
);
create index on counted_attempts (email_hash, expires_at);
create index on counted_attempts (source, expires_at);
call restrict_to_owner('counted_attempts');

-- The IP addresses from which each account has recently signed in.
create table known_sources (
  source text not null,
  email_hash text not null,
  expires_at timestamptz not null,
  primary key (source, email_hash)
);
call restrict_to_owner('known_sources');
