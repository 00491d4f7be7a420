-- Fields are picked one by one, so a new secret field of a question stays on the server.
create function private.taker_questions(p_questions jsonb) returns jsonb
language sql immutable set search_path = '' as $$
  select jsonb_agg(jsonb_strip_nulls(jsonb_build_object(
    'id', question -> 'id', 'type', question -> 'type', 'prompt', question -> 'prompt',
    'points', question -> 'points', 'options', question -> 'options', 'multiple', question -> 'multiple',
    'language', question -> 'language', 'starterCode', question -> 'starterCode',
    'functionName', question -> 'functionName', 'example', question -> 'testCases' -> 0
  )) order by place)
  from jsonb_array_elements(p_questions) with ordinality as listed (question, place)
$$;

-- A recording is stored under its own hash, so sending it twice makes one file.
create function private.audio_key_for(p_attempt_id uuid, p_audio_hash text) returns text
language sql immutable set search_path = '' as $$
  select p_attempt_id::text || '/' || p_audio_hash
$$;

create function private.attempt_heading(p_attempt public.assessment_attempts) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'name', invite.guest_name, 'title', assessment.title, 'employerName', recruiter.employer_name
  )
  from public.assessment_invites invite
  join public.assessments assessment on assessment.id = invite.assessment_id
  join public.users recruiter on recruiter.id = assessment.recruiter_id
  where invite.id = p_attempt.invite_id
$$;

create function private.attempt_receipt(p_attempt public.assessment_attempts) returns jsonb
language sql stable set search_path = '' as $$
  select private.attempt_heading(p_attempt) || jsonb_build_object(
    'reference', left(p_attempt.reference, 4) || '-' || right(p_attempt.reference, 4),
    'submittedAt', p_attempt.submitted_at,
    'timedOut', p_attempt.submitted_at >= p_attempt.deadline,
    'questionCount', (select question_count from public.question_sets where id = p_attempt.question_set_id),
    'answeredCount', count(*) filter (where is_answered),
    'uploadingCount',
      count(*) filter (where audio_key is distinct from private.audio_key_for(attempt_id, audio_hash)),
    'lateCount', (
      select count(distinct question_id) from public.late_answers
      where attempt_id = p_attempt.id and accepted is not true
    ),
    'deletionRequestedAt', p_attempt.deletion_requested_at
  )
  from public.attempt_answers where attempt_id = p_attempt.id
$$;

-- What every reply carries.
create function private.sync_reply(p_attempt public.assessment_attempts, p_writer integer) returns jsonb
language plpgsql set search_path = '' as $$
begin
  return jsonb_build_object(
    'serverTime', clock_timestamp(),
    'deadline', p_attempt.deadline,
    'status', case when p_attempt.submitted_at is null then 'running' else 'submitted' end,
    'isWriter', p_writer = p_attempt.writer,
    'receipt', case when p_attempt.submitted_at is not null then private.attempt_receipt(p_attempt) end
  );
end $$;

-- All that a runner needs. Once submitted, neither questions nor answers leave the server again.
create function private.attempt_reply(p_attempt public.assessment_attempts, p_writer integer) returns jsonb
language sql set search_path = '' as $$
  select private.sync_reply(p_attempt, p_writer) || private.attempt_heading(p_attempt) || jsonb_build_object(
    'writer', p_writer,
    'startedAt', p_attempt.started_at,
    'privateToken', (select token from public.assessment_invites where id = p_attempt.invite_id),
    'questions', coalesce((
      select private.taker_questions(questions) from public.question_sets
      where id = p_attempt.question_set_id and p_attempt.submitted_at is null
    ), '[]'),
    'answers', coalesce((
      select jsonb_agg(jsonb_build_object(
        'questionId', question_id, 'revision', revision, 'value', value,
        'audioHash', audio_hash, 'durationSec', duration_sec, 'hasAudio', audio_key is not null
      ))
      from public.attempt_answers where attempt_id = p_attempt.id and p_attempt.submitted_at is null
    ), '[]')
  )
$$;
