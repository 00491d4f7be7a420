create function private.queue_scoring(p_attempt_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
begin
  perform private.enqueue_task(
    'score-answer', jsonb_build_object('action', 'score', 'attemptId', attempt.id),
    assessment.recruiter_id, 'private.give_up_scoring'
  )
  from public.assessment_attempts attempt
  join public.assessments assessment on assessment.id = attempt.assessment_id
  where attempt.id = any (p_attempt_ids)
    and exists (select from public.attempt_answers where attempt_id = attempt.id and score_status = 'pending');
end $$;

-- The fingerprint changes with the answer or its question, so a score for an older one is never saved.
create function private.pending_answers(p_attempt_id uuid)
returns table (question_id text, question jsonb, value text, audio_key text, fingerprint text)
language sql stable set search_path = '' as $$
  select answer.question_id, question, answer.value, answer.audio_key,
    md5(concat_ws('|', question, answer.writer, answer.revision, answer.saved_at, answer.audio_key))
  from public.assessment_attempts attempt
  join public.question_sets sets on sets.id = attempt.question_set_id
  cross join jsonb_array_elements(sets.questions) question
  join public.attempt_answers answer on answer.attempt_id = attempt.id and answer.question_id = question ->> 'id'
  where attempt.id = p_attempt_id and answer.score_status = 'pending'
$$;

-- Recordings are the slowest, so they come last.
create function public.answers_to_score(p_attempt_id uuid, p_limit integer) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'recruiterId', (
      select assessment.recruiter_id from public.assessment_attempts attempt
      join public.assessments assessment on assessment.id = attempt.assessment_id
      where attempt.id = p_attempt_id
    ),
    'pendingCount', coalesce(max(pending_count), 0),
    'answers', coalesce(jsonb_agg(jsonb_build_object(
      'question', question, 'value', value, 'audioKey', audio_key, 'fingerprint', fingerprint
    )), '[]')
  )
  from (
    select *, count(*) over () as pending_count from private.pending_answers(p_attempt_id)
    order by audio_key is not null, question_id limit p_limit
  ) batch
$$;

create function public.save_answer_score(p_attempt_id uuid, p_fingerprint text, p_outcome jsonb) returns void
language sql set search_path = '' as $$
  select from public.assessment_attempts where id = p_attempt_id for no key update;
  update public.attempt_answers set
    score_status = (p_outcome ->> 'status')::public.analysis_status,
    suggested_score = (p_outcome ->> 'score')::numeric,
    score_reason = p_outcome ->> 'reason',
    score_engine = p_outcome ->> 'engine',
    transcript = p_outcome ->> 'transcript'
  where attempt_id = p_attempt_id
    and question_id = (select question_id from private.pending_answers(p_attempt_id) where fingerprint = p_fingerprint);
  select private.rescore_attempts(array[p_attempt_id]);
$$;

create function private.give_up_scoring(p_input jsonb) returns void
language sql set search_path = '' as $$
  select from public.assessment_attempts where id = (p_input ->> 'attemptId')::uuid for no key update;
  update public.attempt_answers set score_status = 'failed', score_reason = 'Scoring was cut off three times.'
  where attempt_id = (p_input ->> 'attemptId')::uuid and score_status = 'pending';
$$;

-- Only a failure is tried again, so a second tap changes nothing.
create function public.retry_answer_scoring(p_attempt_id uuid, p_question_id text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_caller('recruiter');
  if not private.caller_reviews_attempt(p_attempt_id) then
    perform private.refuse(404, 'not_found', 'This attempt is no longer available.');
  end if;
  perform private.lock_attempt(p_attempt_id);
  update public.attempt_answers set score_status = 'pending', score_reason = null
  where attempt_id = p_attempt_id and question_id = p_question_id and score_status = 'failed';
  if found then
    perform private.queue_scoring(array[p_attempt_id]);
  end if;
end $$;
grant execute on function public.retry_answer_scoring to authenticated;
