-- What a candidate may know of an application. The job's fields are null once its recruiter has left.
create view private.candidate_applications as
select application.id, application.candidate_id, application.stage, application.stage_changed_at,
  job.title as job_title, recruiter.employer_name,
  jsonb_build_object(
    'id', application.id, 'stage', application.stage, 'changedAt', application.stage_changed_at,
    'jobId', job.id, 'jobTitle', job.title, 'employerName', recruiter.employer_name
  ) as card
from public.applications application
left join public.users recruiter on recruiter.id = application.recruiter_id and recruiter.deletion_requested_at is null
left join public.jobs job on job.id = application.job_id and recruiter.id is not null;

-- Interview requests and assessment invites in one shape.
-- The state is 'waiting', 'started', 'submitted', 'withdrawn' or 'closed'.
create view private.candidate_invitations as
select id, candidate_id, application_id, state, due_at,
  details || jsonb_build_object(
    'id', id, 'state', state, 'dueAt', due_at, 'invitedAt', created_at, 'submittedAt', submitted_at,
    'employerName', employer_name
  ) as card
from (
  select request.id, application.candidate_id, request.application_id, application.employer_name,
    request.created_at, request.due_at, request.submitted_at,
    case
      when request.status = 'submitted' then 'submitted'
      when request.cancelled_at is not null then 'withdrawn'
      when request.status = 'inProgress' then 'started'
      else 'waiting'
    end as state,
    jsonb_build_object(
      'kind', 'interview', 'jobTitle', application.job_title, 'questionCount', cardinality(request.questions)
    ) as details
  from public.interview_requests request
  join private.candidate_applications application on application.id = request.application_id
  where application.job_title is not null
  union all
  select invite.id, invite.candidate_id, invite.application_id, recruiter.employer_name,
    invite.created_at, coalesce(attempt.deadline, assessment.expires_at),
    coalesce(attempt.submitted_at, case when attempt.deadline <= now() then attempt.deadline end),
    case
      when attempt.submitted_at is not null or attempt.deadline <= now() then 'submitted'
      when attempt.id is not null then 'started'
      when invite.revoked_at is not null then 'withdrawn'
      when invite.status <> 'sent' or assessment.expires_at <= now() then 'closed'
      else 'waiting'
    end,
    jsonb_build_object(
      'kind', 'assessment', 'title', assessment.title, 'token', invite.token,
      'timeLimitMin', assessment.time_limit_min + invite.extra_minutes
    )
  from public.assessment_invites invite
  join public.assessments assessment on assessment.id = invite.assessment_id
  join public.users recruiter on recruiter.id = assessment.recruiter_id and recruiter.deletion_requested_at is null
  left join public.assessment_attempts attempt on attempt.invite_id = invite.id
) invitation;

create function public.candidate_dashboard() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('candidate');
begin
  return jsonb_build_object(
    'counts', (
      select coalesce(jsonb_object_agg(stage, total), '{}')
      from (select stage, count(*) as total from public.applications where candidate_id = caller group by stage) counted
    ),
    'invitations', (
      select coalesce(jsonb_agg(card order by due_at, id), '[]') from private.candidate_invitations
      where candidate_id = caller and state in ('waiting', 'started')
    ),
    'slots', (
      select coalesce(jsonb_agg(card order by starts_at, id), '[]') from private.candidate_slots
      where candidate_id = caller and status = 'scheduled' and ends_at > now()
    )
  );
end $$;
grant execute on function public.candidate_dashboard to authenticated;

-- Newest change first. p_after is the `next` of the page before.
create function public.own_applications(p_stage public.stage default null, p_after jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('candidate');
  page_size constant integer := 20;
  cards constant jsonb[] := array(
    select card from private.candidate_applications
    where candidate_id = caller
      and (p_stage is null or stage = p_stage)
      and (p_after is null or (stage_changed_at, id) < ((p_after->>'changedAt')::timestamptz, (p_after->>'id')::uuid))
    order by stage_changed_at desc, id desc
    limit page_size + 1
  );
begin
  return jsonb_build_object(
    'rows', to_jsonb(cards[1:page_size]),
    'next', case when cardinality(cards) > page_size then
      jsonb_build_object('changedAt', cards[page_size]->'changedAt', 'id', cards[page_size]->'id')
    end
  );
end $$;
grant execute on function public.own_applications to authenticated;

create function public.application_timeline(p_application_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('candidate');
  timeline jsonb;
begin
  select shown.card || jsonb_build_object(
    'introVideoKey', application.intro_video_key,
    'resumeKey', application.resume_key,
    'resumeName', application.resume_name,
    'history', (
      select coalesce(jsonb_agg(jsonb_build_object('stage', stage, 'at', changed_at) order by id), '[]')
      from public.application_history where application_id = p_application_id
    ),
    'invitations', (
      select coalesce(jsonb_agg(card order by due_at, id), '[]')
      from private.candidate_invitations where application_id = p_application_id and candidate_id = caller
    ),
    'slots', (
      select coalesce(jsonb_agg(card order by starts_at, id), '[]')
      from private.candidate_slots where application_id = p_application_id
    )
  ) into timeline
  from public.applications application
  join private.candidate_applications shown on shown.id = application.id
  where application.id = p_application_id and application.candidate_id = caller;
  if not found then
    perform private.refuse(404, 'not_found', 'This application is no longer available.');
  end if;
  return timeline;
end $$;
grant execute on function public.application_timeline to authenticated;
