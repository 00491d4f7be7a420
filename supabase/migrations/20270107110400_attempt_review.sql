-- The caller's attempt, closed first if it is overdue.
create function private.own_attempt(p_id uuid) returns private.visible_attempts
language plpgsql set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('recruiter');
  attempt private.visible_attempts;
begin
  perform public.close_overdue_attempts(p_attempt_id => p_id) where p_id is not null;
  select own.* into attempt from private.visible_attempts own
  join public.assessments assessment on assessment.id = own.assessment_id
  where own.id = p_id and assessment.recruiter_id = caller;
  if not found then
    perform private.refuse(404, 'not_found', 'This attempt was not found.');
  end if;
  return attempt;
end $$;

create function private.question_in_set(p_question_set_id uuid, p_question_id text) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  wanted jsonb;
begin
  select question into wanted from public.question_sets, jsonb_array_elements(questions) question
  where id = p_question_set_id and question ->> 'id' = p_question_id;
  if not found then
    perform private.refuse(404, 'not_found', 'This attempt has no such question.');
  end if;
  return wanted;
end $$;

create function public.read_attempt(p_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  attempt constant private.visible_attempts := private.own_attempt(p_id);
begin
  return to_jsonb(attempt) || jsonb_build_object(
    'assessment', (
      select private.assessment_outline(assessment) from public.assessments assessment where id = attempt.assessment_id
    ),
    'repeats', (
      select coalesce(jsonb_agg(other), '[]') from (
        select id, name, started_at from private.visible_attempts
        where assessment_id = attempt.assessment_id and email = attempt.email and id <> p_id
        order by started_at limit 10
      ) other
    ),
    'items', (
      select jsonb_agg(jsonb_build_object(
        'question', question,
        'answer', (
          select to_jsonb(answer) || jsonb_build_object('override_by', scorer.name)
          from public.attempt_answers answer left join public.users scorer on scorer.id = answer.override_by
          where attempt_id = p_id and question_id = question ->> 'id'
        ),
        'late', (
          select coalesce(jsonb_agg(late order by arrived_at), '[]') from public.late_answers late
          where attempt_id = p_id and question_id = question ->> 'id'
        )
      ) order by place)
      from public.question_sets, jsonb_array_elements(questions) with ordinality item (question, place)
      where id = attempt.question_set_id
    )
  );
end $$;

-- Counted from the deadline that the recruiter saw, so a call repeated after a lost reply adds the time once.
create function public.add_attempt_time(p_attempt_id uuid, p_minutes integer, p_seen_deadline timestamptz default null)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.own_attempt(p_attempt_id);
  if coalesce(p_minutes, 0) not between 1 and 180 then
    perform private.refuse(400, 'bad_extra_time', 'Add 1 to 180 minutes.');
  end if;
  update public.assessment_attempts
  set deadline = greatest(deadline, least(deadline, p_seen_deadline) + make_interval(mins => p_minutes))
  where id = p_attempt_id and submitted_at is null;
  if not found then
    perform private.refuse(409, 'already_submitted', 'This attempt has been submitted. Invite them again instead.');
  end if;
end $$;

-- A null score takes the override away. The suggested score is kept either way.
create function public.score_by_hand(p_attempt_id uuid, p_question_id text, p_score numeric) returns void
language plpgsql security definer set search_path = '' as $$
declare
  attempt constant private.visible_attempts := private.own_attempt(p_attempt_id);
  points constant integer := private.question_in_set(attempt.question_set_id, p_question_id) ->> 'points';
begin
  if attempt.submitted_at is null then
    perform private.refuse(409, 'still_running', 'Wait until this attempt has been submitted.');
  elsif p_score not between 0 and points then
    perform private.refuse(400, 'bad_score', format('Enter a score from 0 to %s.', points));
  end if;
  -- The attempt before its answer, as every other writer locks them.
  perform private.lock_attempt(p_attempt_id);
  update public.attempt_answers set
    override_score = trim_scale(round(p_score, 2)),
    override_by = case when p_score is not null then auth.uid() end,
    override_at = case when p_score is not null then now() end
  where attempt_id = p_attempt_id and question_id = p_question_id and is_scorable;
  if not found then
    perform private.refuse(409, 'not_answered', 'There is no answer to score.');
  end if;
  perform private.rescore_attempts(array[p_attempt_id]);
end $$;

-- A declined answer can still be accepted. Accepting replaces the counted answer, so it is final.
create function public.decide_late_answer(p_id uuid, p_accepted boolean) returns void
language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('recruiter');
  was_accepted boolean;
begin
  select late.accepted into was_accepted from public.late_answers late
  join private.visible_attempts attempt on attempt.id = late.attempt_id
  join public.assessments assessment on assessment.id = attempt.assessment_id
  where late.id = p_id and assessment.recruiter_id = caller;
  if not found then
    perform private.refuse(404, 'not_found', 'This answer was not found. A newer version may have arrived.');
  elsif p_accepted then
    perform private.count_late_answer(p_id) where was_accepted is not true;
    return;
  end if;
  update public.late_answers set accepted = false where id = p_id and accepted is not true;
  if not found then
    perform private.refuse(409, 'already_accepted', 'This answer was accepted. Change its score instead.');
  end if;
end $$;

create function public.correct_answer_key(p_attempt_id uuid, p_question_id text, p_correct integer[]) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  attempt constant private.visible_attempts := private.own_attempt(p_attempt_id);
  question constant jsonb := private.question_in_set(attempt.question_set_id, p_question_id);
  correct constant jsonb := to_jsonb(array(select distinct unnest(p_correct) order by 1));
  problem constant text := private.choice_problem(question || jsonb_build_object('correct', correct));
begin
  if question ->> 'type' <> 'mcq' then
    perform private.refuse(400, 'bad_question', 'Only a multiple-choice question has an answer key.');
  elsif problem is not null then
    perform private.refuse(400, 'bad_question', format('This question %s.', problem));
  end if;
  return jsonb_build_object(
    'rescored', private.replace_answer_key(attempt.assessment_id, question - 'points', correct)
  );
end $$;

grant execute on function
  public.read_attempt, public.add_attempt_time, public.score_by_hand, public.decide_late_answer,
  public.correct_answer_key
to authenticated;
