create function public.job_choices() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  caller uuid := private.require_caller('recruiter');
begin
  return (
    select coalesce(jsonb_agg(
      jsonb_build_object('id', id, 'title', title, 'status', status, 'location', location, 'remote', remote, 'skills', skills)
      order by status <> 'open', status, created_at desc), '[]')
    from public.jobs where recruiter_id = caller
  );
end $$;
grant execute on function public.job_choices to authenticated;

-- A page of the recruiter's jobs in one status, and how many there are in each. `p_after` is the last page's `next`.
create function public.job_postings(p_status public.job_status, p_after jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  caller uuid := private.require_caller('recruiter');
  page_size constant integer := 20;
  found_jobs jsonb;
begin
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', job.id, 'title', job.title, 'status', job.status, 'location', job.location, 'remote', job.remote,
    'salaryMin', job.salary_min, 'salaryMax', job.salary_max, 'salaryPeriod', job.salary_period,
    'currency', job.currency, 'createdAt', job.created_at, 'updatedAt', job.updated_at,
    'publishedAt', job.published_at, 'applicants', applicants.total, 'newApplicants', applicants.pending
  ) order by job.created_at desc, job.id desc), '[]')
  into found_jobs
  from (
    select * from public.jobs
    where recruiter_id = caller and status = p_status
      and (p_after ->> 'id' is null or (created_at, id) < ((p_after ->> 'at')::timestamptz, (p_after ->> 'id')::uuid))
    order by created_at desc, id desc
    limit page_size + 1
  ) job,
  lateral (
    select coalesce(sum(total), 0) as total, coalesce(sum(total) filter (where stage = 'Pending'), 0) as pending
    from private.stage_counts where job_id = job.id
  ) applicants;

  return jsonb_build_object(
    'rows', found_jobs - page_size,
    'next', case when jsonb_array_length(found_jobs) > page_size
      then jsonb_build_object('at', found_jobs -> -2 -> 'createdAt', 'id', found_jobs -> -2 -> 'id') end,
    'counts', (
      select coalesce(jsonb_object_agg(status, total), '{}')
      from (select status, count(*) as total from public.jobs where recruiter_id = caller group by status) counted
    )
  );
end $$;
grant execute on function public.job_postings to authenticated;

create function public.delete_draft_job(p_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  caller uuid := private.require_caller('recruiter');
  job_status public.job_status := (select status from public.jobs where id = p_id and recruiter_id = caller for update);
begin
  if job_status is null then
    perform private.refuse(404, 'not_found', 'This job is no longer available.');
  elsif job_status <> 'draft' then
    perform private.refuse(409, 'job_published', 'A published job cannot be deleted. Close it instead.');
  elsif exists (select from public.assessments where job_id = p_id) then
    perform private.refuse(409, 'job_in_use', 'An assessment and its results belong to this draft, so it has to stay.');
  end if;
  delete from public.jobs where id = p_id;
end $$;
grant execute on function public.delete_draft_job to authenticated;
