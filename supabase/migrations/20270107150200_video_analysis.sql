create function private.queue_video_analysis() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.enqueue_task(
    'analyse-video', jsonb_build_object('action', 'analyse', 'videoId', new.id),
    new.owner_id, 'private.give_up_video_analysis'
  );
  return null;
end $$;
create trigger queue_video_analysis after insert or update of analysis_status on public.video_responses
  for each row when (new.analysis_status = 'pending') execute function private.queue_video_analysis();

-- Null for a video that has been analysed or replaced since it was queued. An intro has no question.
create function public.video_to_analyse(p_video_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'ownerId', video.owner_id, 'mediaKey', video.media_key,
    'question', request.questions[video.question_index + 1]
  )
  from public.video_responses video
  left join public.interview_requests request on request.id = video.request_id
  where video.id = p_video_id and video.analysis_status = 'pending'
$$;

create function public.save_video_analysis(p_video_id uuid, p_analysis jsonb, p_duration_sec numeric) returns void
language sql set search_path = '' as $$
  update public.video_responses set analysis = p_analysis, analysis_status = 'done', duration_sec = p_duration_sec
  where id = p_video_id and analysis_status = 'pending'
$$;

create function public.fail_video_analysis(p_video_id uuid, p_cause text) returns void
language sql set search_path = '' as $$
  update public.video_responses set analysis_status = 'failed', analysis_error = p_cause
  where id = p_video_id and analysis_status = 'pending'
$$;

create function private.give_up_video_analysis(p_input jsonb) returns void
language sql set search_path = '' as $$
  select public.fail_video_analysis((p_input ->> 'videoId')::uuid, 'The analysis was cut off three times.')
$$;

-- Only a failure is tried again, so a second tap changes nothing.
create function public.retry_video_analysis(p_video_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('recruiter');
begin
  perform from public.video_responses video
  join public.users candidate on candidate.id = video.owner_id and candidate.deletion_requested_at is null
  join public.applications application on application.candidate_id = video.owner_id
  left join public.interview_requests request on request.id = video.request_id
  where video.id = p_video_id and application.recruiter_id = caller
    and (application.intro_video_key = video.media_key or application.id = request.application_id);
  if not found then
    perform private.refuse(404, 'not_found', 'This video is no longer available.');
  end if;
  update public.video_responses set analysis_status = 'pending', analysis_error = null
  where id = p_video_id and analysis_status = 'failed';
end $$;
grant execute on function public.retry_video_analysis to authenticated;
