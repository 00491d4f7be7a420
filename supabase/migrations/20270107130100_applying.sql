create function public.apply_to_job(p_job_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('candidate');
  profile public.candidate_profiles;
  job public.jobs;
  new_id uuid;
begin
  -- The lock makes two taps take turns, and keeps the files from being replaced meanwhile.
  select * into profile from public.candidate_profiles where user_id = caller for update;
  select * into job from public.jobs where id = p_job_id and status <> 'draft' for share;
  if not found then
    perform private.refuse(404, 'not_found', 'Job no longer available');
  elsif exists (select from public.applications where job_id = p_job_id and candidate_id = caller) then
    perform private.refuse(409, 'already_applied', 'Already applied');
  elsif not private.job_is_open(p_job_id) then
    perform private.refuse(409, 'job_not_open', 'This job is no longer taking applications.');
  elsif profile.intro_video_key is null then
    perform private.refuse(409, 'intro_required', 'Record your intro video first.');
  end if;

  insert into public.applications (job_id, recruiter_id, candidate_id, intro_video_key, resume_key, resume_name)
  values (job.id, job.recruiter_id, caller, profile.intro_video_key, profile.resume_key, profile.resume_name)
  returning id into new_id;
  insert into public.application_history (application_id, stage, changed_by) values (new_id, 'Pending', caller);
  return jsonb_build_object('id', new_id);
end $$;
grant execute on function public.apply_to_job to authenticated;
