-- A shared link has no invite.
create type private.guest_link as (assessment public.assessments, invite public.assessment_invites, state text);

create function private.find_guest_link(p_token text) returns private.guest_link
language plpgsql set search_path = '' as $$
declare
  invite public.assessment_invites;
  assessment public.assessments;
  target record;
begin
  select * into target from private.find_link(p_token);
  if not found then
    perform private.refuse(404, 'unknown_link', 'We do not know this link. Check that you copied all of it.');
  end if;
  select * into assessment from public.assessments where id = target.assessment_id;
  select * into invite from public.assessment_invites where id = target.invite_id;
  perform public.close_overdue_attempts(p_attempt_id => id)
  from public.assessment_attempts where invite_id = invite.id;

  return (assessment, invite, case
    when exists (select from public.assessment_attempts where invite_id = invite.id and submitted_at is null)
      then 'started'
    -- The invite remembers its start, so it stays used after its attempt is purged.
    when invite.started_at is not null then 'submitted'
    when invite.revoked_at is not null or p_token = any (assessment.revoked_tokens) then 'revoked'
    when exists (select from private.invites_awaiting_deletion where id = invite.id) then 'closed'
    when target.is_open and not exists (
      select from public.users where id = invite.candidate_id and deletion_requested_at is not null
    ) then 'ready'
    else 'closed'
  end)::private.guest_link;
end $$;

create function private.refuse_guest_link(p_state text) returns void
language sql set search_path = '' as $$
  select private.refuse(status, code, message) from (values
    ('ready', 404, 'unknown_attempt', 'There is no attempt to continue on this link.'),
    ('started', 409, 'already_started', 'This assessment has already been started.'),
    ('submitted', 409, 'already_submitted', 'This assessment has already been submitted.'),
    ('revoked', 410, 'link_revoked', 'This link has been withdrawn.'),
    ('closed', 410, 'link_closed', 'This assessment has closed')
  ) as refusals (state, status, code, message) where state = p_state
$$;

create function private.minutes_allowed(p_link private.guest_link) returns integer
language sql immutable set search_path = '' as $$
  select (p_link.assessment).time_limit_min + coalesce((p_link.invite).extra_minutes, 0)
$$;

create function public.guest_open(p_token text) returns jsonb
language plpgsql set search_path = '' as $$
declare
  link constant private.guest_link := private.find_guest_link(p_token);
  assessment constant public.assessments := link.assessment;
  invite constant public.assessment_invites := link.invite;
  asked constant jsonb := (select questions from public.question_sets where id = assessment.question_set_id);
  attempt public.assessment_attempts;
begin
  select * into attempt from public.assessment_attempts where invite_id = invite.id;
  return jsonb_build_object(
    'state', link.state,
    'serverTime', clock_timestamp(),
    'employerName', (select employer_name from public.users where id = assessment.recruiter_id),
    'title', assessment.title,
    'questionCount', jsonb_array_length(asked),
    'kinds', (
      select jsonb_object_agg(kind, total) from (
        select question ->> 'type' as kind, count(*) as total from jsonb_array_elements(asked) question group by 1
      ) kinds
    ),
    'timeLimitMin', private.minutes_allowed(link),
    'closesAt', assessment.expires_at,
    'isShared', invite.id is null,
    'isVerified', assessment.mode = 'verified',
    'name', case when link.state in ('ready', 'started') then
      coalesce(invite.guest_name, (select name from public.users where id = invite.candidate_id)) end,
    'submittedAt', attempt.submitted_at
  );
end $$;
