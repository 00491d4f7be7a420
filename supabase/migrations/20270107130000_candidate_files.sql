insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types) values
  ('resumes', 'resumes', false, 5 * 1024 * 1024,
    array['application/pdf', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document']),
  ('videos', 'videos', false, 50 * 1024 * 1024, array['video/mp4', 'video/webm', 'video/quicktime'])
on conflict (id) do nothing;

create function private.is_own_file(p_key text) returns boolean
language sql stable set search_path = '' as $$
  select p_key ~ ('^' || auth.uid() || '/[\w-]+\.\w+$')
$$;
grant execute on function private.is_own_file to authenticated;

create function private.file_is_in_use(p_key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.video_responses where media_key = p_key)
    or exists (select from public.applications where resume_key = p_key)
    or exists (select from public.candidate_profiles where user_id = auth.uid() and resume_key = p_key)
$$;
grant execute on function private.file_is_in_use to authenticated;

create function private.file_was_sent_to_caller(p_bucket text, p_key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select private.caller_is('recruiter') and exists (
    select from (
      select recruiter_id, candidate_id from public.applications where p_bucket = 'resumes' and resume_key = p_key
      union all
      select recruiter_id, candidate_id from public.applications where p_bucket = 'videos' and intro_video_key = p_key
      union all
      select application.recruiter_id, application.candidate_id
      from public.video_responses answer
      join public.interview_requests request on request.id = answer.request_id
      join public.applications application on application.id = request.application_id
      where p_bucket = 'videos' and answer.media_key = p_key
    ) sent
    join public.users candidate on candidate.id = sent.candidate_id
    where sent.recruiter_id = auth.uid() and candidate.deletion_requested_at is null
  )
$$;
grant execute on function private.file_was_sent_to_caller to authenticated;

-- With no update policy, a file that an application holds can never be swapped for another.
create policy "Candidates add files to their own folder" on storage.objects
  for insert to authenticated with check (
    bucket_id in ('resumes', 'videos') and private.is_own_file(name) and (select private.caller_is('candidate'))
  );
create policy "Candidates read their files, and recruiters those sent to them" on storage.objects
  for select to authenticated using (
    bucket_id in ('resumes', 'videos')
    and (private.is_own_file(name) or private.file_was_sent_to_caller(bucket_id, name))
  );
create policy "Candidates remove their own unused files" on storage.objects
  for delete to authenticated using (
    bucket_id in ('resumes', 'videos') and private.is_own_file(name) and not private.file_is_in_use(name)
  );

create function private.require_own_file(p_bucket text, p_key text) returns void
language plpgsql stable set search_path = '' as $$
begin
  if not exists (select from storage.objects where bucket_id = p_bucket and name = p_key and private.is_own_file(name))
  then
    perform private.refuse(404, 'file_missing', 'This file has not arrived. Upload it again.');
  end if;
end $$;

create function private.require_duration(p_duration_sec numeric, p_max_sec integer) returns void
language plpgsql set search_path = '' as $$
begin
  if (p_duration_sec > 0 and p_duration_sec <= p_max_sec) is not true then
    perform private.refuse(400, 'bad_duration', format('This video can last up to %s seconds.', p_max_sec));
  end if;
end $$;

-- Like save_intro_video, it names the replaced file when no application holds it, for the app to remove.
create function public.save_resume(p_key text, p_name text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('candidate');
  replaced text;
begin
  perform private.require_own_file('resumes', p_key);
  if not private.each_fits(array[p_name], 255) then
    perform private.refuse(400, 'bad_input', 'A file name needs 1 to 255 characters.');
  end if;
  select resume_key into replaced from public.candidate_profiles where user_id = caller for update;
  update public.candidate_profiles set resume_key = p_key, resume_name = btrim(p_name), resume_saved_at = now()
  where user_id = caller;
  return jsonb_build_object('unusedKey', case when not private.file_is_in_use(replaced) then replaced end);
end $$;
grant execute on function public.save_resume to authenticated;

create function public.save_intro_video(p_key text, p_duration_sec numeric) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('candidate');
  replaced text;
  unused text;
begin
  perform private.require_own_file('videos', p_key);
  perform private.require_duration(p_duration_sec, 90);
  select intro_video_key into replaced from public.candidate_profiles where user_id = caller for update;
  insert into public.video_responses (owner_id, kind, media_key, duration_sec)
  values (caller, 'intro', p_key, p_duration_sec)
  on conflict (media_key) do nothing;
  -- A repeated call changes nothing, so it cannot bring back an older video.
  if found then
    update public.candidate_profiles
    set intro_video_key = p_key, intro_duration_sec = p_duration_sec, intro_saved_at = now()
    where user_id = caller;
    delete from public.video_responses
    where media_key = replaced and not exists (select from public.applications where intro_video_key = replaced)
    returning media_key into unused;
  end if;
  return jsonb_build_object('unusedKey', unused);
end $$;
grant execute on function public.save_intro_video to authenticated;
