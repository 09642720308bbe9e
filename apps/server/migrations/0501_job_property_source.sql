alter table jobs
  add column property_issue_id uuid,
  add column is_property_stale boolean not null default false;

update jobs set property_issue_id = (
  select id from issues where org_id = jobs.org_id and job_number = jobs.number and property_id = jobs.property_id
  order by occurred_at desc, id limit 1)
where property_id is not null and visits = '[]';
