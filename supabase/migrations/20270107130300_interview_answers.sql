create function private.own_interview_card(p_request_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('candidate');
  interview jsonb;
begin
  select card into interview from private.candidate_invitations
  where id = p_request_id and candidate_id = caller and card->>'kind' = 'interview';
  if not found then
    perform private.refuse(404, 'not_found', 'This interview is no longer available.');
  end if;
  return interview;
end $$;

-- The caller's request, locked against a cancellation or a submit at the same moment.
create function private.lock_own_interview(p_request_id uuid, p_question_index integer default 0)
returns public.interview_requests language plpgsql set search_path = '' as $$
declare
  request public.interview_requests;
begin
  perform private.own_interview_card(p_request_id);
  select * into request from public.interview_requests where id = p_request_id for update;
  if request.cancelled_at is not null then
    perform private.refuse(409, 'interview_withdrawn', 'The employer has withdrawn this interview.');
  elsif request.questions[p_question_index + 1] is null then
    perform private.refuse(400, 'bad_input', 'This interview has no such question.');
  end if;
  return request;
end $$;

create function public.own_interview(p_request_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  select private.own_interview_card(p_request_id) || jsonb_build_object('questions', (
    select jsonb_agg(jsonb_build_object(
      'prompt', question.prompt,
      'wasShown', takes.request_id is not null,
      'started', coalesce(takes.started, 0),
      'finished', coalesce(takes.finished, 0),
      'hasArrived', answer.id is not null
    ) order by question.number)
    from public.interview_requests request
    cross join unnest(request.questions) with ordinality as question (prompt, number)
    left join public.interview_takes takes
      on takes.request_id = request.id and takes.question_index = question.number - 1
    left join public.video_responses answer
      on answer.request_id = request.id and answer.question_index = question.number - 1
    where request.id = p_request_id
  ))
$$;
grant execute on function public.own_interview to authenticated;

-- Counts only rise, so calls may repeat or arrive in any order.
create function public.count_interview_takes(
  p_request_id uuid, p_question_index integer, p_started integer, p_finished integer
) returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_own_interview(p_request_id, p_question_index);
  insert into public.interview_takes as takes (request_id, question_index, started, finished)
  values (p_request_id, p_question_index, p_started, p_finished)
  on conflict (request_id, question_index) do update
  set started = greatest(takes.started, excluded.started), finished = greatest(takes.finished, excluded.finished);
  update public.interview_requests set status = 'inProgress' where id = p_request_id and status = 'requested';
end $$;
grant execute on function public.count_interview_takes to authenticated;

create function public.save_interview_answer(
  p_request_id uuid, p_question_index integer, p_key text, p_duration_sec numeric,
  p_was_interrupted boolean default false
) returns void language plpgsql security definer set search_path = '' as $$
declare
  request constant public.interview_requests := private.lock_own_interview(p_request_id, p_question_index);
  saved_key text;
begin
  select media_key into saved_key from public.video_responses
  where request_id = p_request_id and question_index = p_question_index;
  if saved_key = p_key then
    return;
  elsif request.status = 'submitted' then
    perform private.refuse(409, 'already_submitted', 'This interview has already been submitted.');
  elsif saved_key is not null then
    perform private.refuse(409, 'already_answered', 'This question already has an answer.');
  end if;
  perform private.require_own_file('videos', p_key);
  perform private.require_duration(p_duration_sec, 180);

  insert into public.video_responses (owner_id, kind, request_id, question_index, media_key, duration_sec, was_interrupted)
  values (auth.uid(), 'interview', p_request_id, p_question_index, p_key, p_duration_sec, p_was_interrupted);
  update public.interview_requests set status = 'inProgress' where id = p_request_id and status = 'requested';
end $$;
grant execute on function public.save_interview_answer to authenticated;

-- A question may go unanswered only when its takes are spent: two, and one more if any was interrupted.
create function public.submit_interview(p_request_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  request constant public.interview_requests := private.lock_own_interview(p_request_id);
begin
  if exists (
    select generate_series(0, cardinality(request.questions) - 1)
    except select question_index from public.video_responses where request_id = p_request_id
    except select question_index from public.interview_takes
      where request_id = p_request_id and started - least(started - finished, 1) >= 2
  ) then
    perform private.refuse(409, 'answers_missing', 'Some of your answers have not arrived yet.');
  end if;
  update public.interview_requests set status = 'submitted', submitted_at = now()
  where id = p_request_id and status <> 'submitted';
end $$;
grant execute on function public.submit_interview to authenticated;
