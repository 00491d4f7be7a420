-- The viewer's device says when its day starts and ends, so "today" is right in any zone and on a clock change.
create function public.recruiter_dashboard(p_day_start timestamptz, p_day_end timestamptz) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  jobs_shown constant integer := 5;
  caller_id constant uuid := private.require_caller('recruiter');
begin
  return jsonb_build_object(
    'stages', (
      select coalesce(jsonb_object_agg(stage, total), '{}') from (
        select stage, sum(total) as total
        from public.jobs job join private.stage_counts on job_id = job.id
        where job.recruiter_id = caller_id group by stage having sum(total) > 0
      ) counted
    ),
    'today', (
      select coalesce(jsonb_agg(card order by starts_at), '[]') from private.recruiter_slots
      where recruiter_id = caller_id and status <> 'cancelled' and starts_at >= p_day_start and starts_at < p_day_end
    ),
    'open_jobs', (
      select coalesce(jsonb_agg(to_jsonb(job) || to_jsonb(counted) order by job.created_at desc), '[]')
      from (
        select id, title, created_at from public.jobs
        where recruiter_id = caller_id and status = 'open' order by created_at desc limit jobs_shown
      ) job, lateral (
        select coalesce(sum(total), 0) as applicants, coalesce(sum(total) filter (where stage = 'Pending'), 0) as pending
        from private.stage_counts where job_id = job.id
      ) counted
    ),
    'jobs', (
      select coalesce(jsonb_object_agg(status, total), '{}')
      from (select status, count(*) as total from public.jobs where recruiter_id = caller_id group by status) counted
    ),
    'has_assessments', exists (select from public.assessments where recruiter_id = caller_id)
  );
end $$;
grant execute on function public.recruiter_dashboard to authenticated;
