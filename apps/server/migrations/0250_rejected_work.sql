alter table command_results
  add column amends_client_id uuid,
  add column original_occurred_at timestamptz,
  add column reduced_at timestamptz;

create index on command_results (org_id, amends_client_id) where amends_client_id is not null;

-- Links the amendments that are still open. `command_json` is matched as text, because jsonb refuses some of it.
update command_results amendment set amends_client_id = target.id
from command_results target,
  (values ('correct_issue', 'issue_id', 'issue'), ('count', 'cycle_count_id', 'submit_count'))
    as link (amendment_kind, id_field, target_kind)
where amendment.resolved_at is null and amendment.is_well_formed
  and target.resolved_at is null and target.is_well_formed
  and (target.org_id, target.member_id) = (amendment.org_id, amendment.member_id)
  and strpos(amendment.command_json, format('"kind":"%s"', amendment_kind)) > 0
  and strpos(amendment.command_json, format('"%s":"%s"', id_field, target.id)) > 0
  and strpos(target.command_json, format('"kind":"%s"', target_kind)) > 0;
