create table mailed_reminders (
  org_id uuid not null,
  receipt_id uuid not null,
  primary key (org_id, receipt_id),
  foreign key (org_id, receipt_id) references receipts
);
call restrict_to_owner('mailed_reminders');

create index receipts_unaccepted on receipts (uploaded_at) where accepted_at is null;

-- A member without a row gets reminder mail.
create table reminder_preferences (
  org_id uuid not null,
  member_id uuid not null,
  is_mail_enabled boolean not null,
  primary key (org_id, member_id),
  foreign key (org_id, member_id) references members
);
call secure_table('reminder_preferences', 'member_id = (select current_member_id())');
