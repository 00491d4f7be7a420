-- The questions last asked for this job, or three to start from.
create function private.interview_questions_for(p_job_id uuid) returns text[]
language sql stable set search_path = '' as $$
  select coalesce(nullif(job.interview_questions, '{}'), array[
    'What draws you to this role, and what would you bring to it?',
    format('Tell us about a piece of work %s. What did you do, and what came of it?',
      coalesce('that called for ' || job.skills[1], 'that you are proud of')),
    'Describe a time you disagreed with a colleague. How did you settle it?'
  ])
  from public.jobs job where job.id = p_job_id
$$;

-- One stage forward, one back, or to Rejected. Back from Rejected is the stage before it.
create function private.allowed_moves(p_application public.applications) returns public.stage[]
language plpgsql stable set search_path = '' as $$
declare
  forward constant public.stage[] := enum_range(null, 'Hired'::public.stage);
  place constant integer := array_position(forward, p_application.stage);
begin
  if p_application.stage <> 'Rejected' then
    return array_remove(array[forward[place + 1], forward[place - 1], 'Rejected'], null);
  end if;
  return array[coalesce((
    select stage from public.application_history
    where application_id = p_application.id and stage <> 'Rejected' order by id desc limit 1
  ), 'Pending')];
end $$;

create function private.require_applicant(p_recruiter_id uuid, p_application_id uuid) returns public.applications
language plpgsql stable set search_path = '' as $$
declare
  application public.applications;
begin
  select * into application from public.applications
  where id = p_application_id and recruiter_id = p_recruiter_id and job_id is not null
    and exists (select from public.users where users.id = candidate_id and deletion_requested_at is null);
  if not found then
    perform private.refuse(404, 'not_found', 'This applicant is no longer available.');
  end if;
  return application;
end $$;

create function private.lock_applicant(p_recruiter_id uuid, p_application_id uuid) returns public.applications
language plpgsql set search_path = '' as $$
begin
  perform from public.applications where id = p_application_id and recruiter_id = p_recruiter_id for no key update;
  return private.require_applicant(p_recruiter_id, p_application_id);
end $$;

-- Someone who has already sent an interview is asked for another only when new questions are given.
create function private.request_interview(p_application public.applications, p_questions text[], p_due_at timestamptz)
returns jsonb language plpgsql set search_path = '' as $$
declare
  request public.interview_requests;
begin
  update public.interview_requests set
    due_at = p_due_at,
    questions = case when status = 'requested' then coalesce(p_questions, questions) else questions end
  where application_id = p_application.id and status <> 'submitted' and cancelled_at is null
  returning * into request;

  if not found then
    if p_questions is null and exists (
      select from public.interview_requests where application_id = p_application.id and status = 'submitted'
    ) then
      return null;
    end if;
    insert into public.interview_requests (application_id, questions, due_at)
    values (p_application.id, coalesce(p_questions, private.interview_questions_for(p_application.job_id)), p_due_at)
    returning * into request;
  end if;

  if request.questions = p_questions then
    update public.jobs set interview_questions = p_questions
    where id = p_application.job_id and interview_questions <> p_questions;
  end if;
  return jsonb_build_object('id', request.id, 'due_at', request.due_at, 'questions', request.questions);
end $$;

-- An invite that the applicant already holds is returned as it is, so nobody gets a second attempt this way.
create function private.invite_applicant(p_application public.applications, p_assessment_id uuid)
returns jsonb language plpgsql set search_path = '' as $$
declare
  assessment public.assessments;
  invite public.assessment_invites;
  guest_invite_ids uuid[];
begin
  select * into assessment from public.assessments
  where id = p_assessment_id and recruiter_id = p_application.recruiter_id;
  if not found then
    perform private.refuse(404, 'not_found', 'This assessment is no longer available.');
  end if;

  guest_invite_ids := array(
    select id from public.assessment_invites
    where assessment_id = assessment.id and application_id is null and not from_shared_link
      and guest_email = (select email from public.users where id = p_application.candidate_id)
  );
  perform private.refuse_if_awaiting_deletion(id) from unnest(guest_invite_ids) id;
  update public.assessment_invites set candidate_id = p_application.candidate_id, application_id = p_application.id
  where id = any (guest_invite_ids);
  select * into invite from public.assessment_invites
  where application_id = p_application.id and assessment_id = assessment.id and revoked_at is null
  order by created_at desc limit 1;
  if assessment.expires_at <= now() and invite.started_at is null then
    perform private.refuse(409, 'assessment_closed', 'This assessment has closed. Reopen it or choose another.');
  end if;
  if invite.id is null then
    insert into public.assessment_invites (assessment_id, candidate_id, application_id)
    values (assessment.id, p_application.candidate_id, p_application.id)
    returning * into invite;
  end if;

  return jsonb_build_object(
    'id', invite.id, 'token', invite.token, 'status', invite.status, 'title', assessment.title,
    'mode', assessment.mode, 'expires_at', assessment.expires_at,
    'time_limit_min', assessment.time_limit_min + invite.extra_minutes
  );
end $$;

-- An attempt that has started is not affected.
create function private.cancel_open_invitations(p_application_id uuid) returns void
language sql set search_path = '' as $$
  update public.interview_requests set cancelled_at = now()
  where application_id = p_application_id and status <> 'submitted' and cancelled_at is null;
  update public.assessment_invites set revoked_at = now()
  where application_id = p_application_id and started_at is null and revoked_at is null;
$$;

create function private.cancel_upcoming_slots(p_application_id uuid) returns void
language sql set search_path = '' as $$
  update public.interview_slots set status = 'cancelled'
  where application_id = p_application_id and status = 'scheduled'
    and starts_at + make_interval(mins => duration_min) > now();
$$;

create function public.move_stage(
  p_recruiter_id uuid, p_application_id uuid, p_from public.stage, p_to public.stage,
  p_due_at timestamptz, p_questions text[] default null, p_assessment_id uuid default null
) returns jsonb language plpgsql set search_path = '' as $$
declare
  application constant public.applications := private.lock_applicant(p_recruiter_id, p_application_id);
  interview jsonb;
  invite jsonb;
begin
  if application.stage <> p_from then
    perform private.refuse(409, 'stale_stage', format('This applicant has already moved to %s.', application.stage));
  end if;
  if p_to <> all (private.allowed_moves(application)) then
    perform private.refuse(409, 'move_not_allowed', format('This applicant cannot go from %s to %s.', p_from, p_to));
  end if;

  -- Applying locks the job and then its stage counts, so remembering questions must keep that order.
  perform from public.jobs where id = application.job_id and p_questions is not null for no key update;
  update public.applications set stage = p_to, stage_changed_at = now() where id = application.id;
  insert into public.application_history (application_id, stage, changed_by)
  values (application.id, p_to, p_recruiter_id);

  if p_to = 'Interviewing' then
    interview := private.request_interview(application, p_questions, p_due_at);
  elsif p_to = 'Hired' then
    perform private.cancel_open_invitations(application.id);
  elsif p_to = 'Rejected' then
    perform private.cancel_open_invitations(application.id);
    perform private.cancel_upcoming_slots(application.id);
  elsif p_to = 'Assessment' and p_assessment_id is not null then
    invite := private.invite_applicant(application, p_assessment_id);
  elsif p_to = 'Assessment' and (p_from = 'Interviewing' or not exists (
    select from public.assessment_invites where application_id = application.id and revoked_at is null
  )) then
    perform private.refuse(400, 'assessment_required', 'Choose an assessment to send.');
  end if;
  return jsonb_build_object('stage', p_to, 'interview', interview, 'invite', invite);
end $$;

create function public.send_assessment(p_recruiter_id uuid, p_application_id uuid, p_assessment_id uuid)
returns jsonb language plpgsql set search_path = '' as $$
declare
  application constant public.applications := private.lock_applicant(p_recruiter_id, p_application_id);
begin
  if application.stage = 'Rejected' then
    perform private.refuse(409, 'rejected', 'This applicant is rejected. Move them back before sending an assessment.');
  end if;
  return jsonb_build_object('invite', private.invite_applicant(application, p_assessment_id));
end $$;
