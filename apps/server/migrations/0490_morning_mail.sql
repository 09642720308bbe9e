alter table reminder_preferences add column is_morning_mail_enabled boolean not null default true;

-- The last day on which a manager was mailed, or there was nothing to say.
create table morning_mails (
  org_id uuid not null,
  member_id uuid not null,
  local_date date not null,
  primary key (org_id, member_id),
  foreign key (org_id, member_id) references members
);
call restrict_to_owner('morning_mails');
