create type private.answer_draft as (
  question_id text, writer integer, revision integer, value text, audio_hash text, duration_sec numeric
);

-- Why a draft cannot be an answer to this question, or null.
create function private.draft_problem(p_draft private.answer_draft, p_question jsonb) returns text
language plpgsql immutable set search_path = '' as $$
declare
  max_answer_chars constant integer := 50000;
  kind constant text := p_question ->> 'type';
begin
  if kind is null then
    return 'This question is not part of your assessment.';
  elsif char_length(p_draft.value) > max_answer_chars then
    return 'An answer holds at most 50,000 characters. Shorten it to save it.';
  elsif kind = 'spoken' and p_draft.value <> '' then
    return 'This question takes a recording, not text.';
  elsif kind <> 'spoken' and p_draft.audio_hash is not null then
    return 'This question does not take a recording.';
  elsif kind <> 'mcq' or coalesce(p_draft.value, '') = '' then
    return null;
  elsif p_draft.value ~ '^[0-9]{1,3}(,[0-9]{1,3})*$' then
    if jsonb_array_length(p_question -> 'options') > all (string_to_array(p_draft.value, ',')::integer[]) then
      return null;
    end if;
  end if;
  return 'That is not one of the options.';
end $$;

-- Each writer has one undecided version of a question. A newer one gets a new id, so a recruiter never
-- accepts text that they have not seen.
create function private.keep_draft_apart(p_attempt_id uuid, p_draft private.answer_draft, p_cause text)
returns void language plpgsql set search_path = '' as $$
begin
  if exists (
    select from public.late_answers
    where attempt_id = p_attempt_id and question_id = p_draft.question_id and writer = p_draft.writer
      and (revision > p_draft.revision
        or (revision, value, audio_hash) is not distinct from (p_draft.revision, p_draft.value, p_draft.audio_hash))
  ) then
    return;
  end if;
  delete from public.late_answers
  where attempt_id = p_attempt_id and question_id = p_draft.question_id and writer = p_draft.writer
    and accepted is null;
  insert into public.late_answers (attempt_id, question_id, writer, revision, value, audio_hash, duration_sec, cause)
  values (p_attempt_id, p_draft.question_id, p_draft.writer, p_draft.revision, p_draft.value,
    p_draft.audio_hash, p_draft.duration_sec, p_cause);
end $$;

-- Returns what became of the draft: 'saved', 'late' or 'superseded'.
create function private.store_draft(p_attempt public.assessment_attempts, p_draft private.answer_draft)
returns text language plpgsql set search_path = '' as $$
declare
  is_writer constant boolean := p_draft.writer = p_attempt.writer;
  is_running constant boolean := p_attempt.submitted_at is null;
  cause constant text := case when is_writer and not is_running then 'late' else 'superseded' end;
begin
  if is_writer and is_running then
    insert into public.attempt_answers as held
      (attempt_id, question_id, writer, revision, value, audio_hash, duration_sec)
    values (p_attempt.id, p_draft.question_id, p_draft.writer, p_draft.revision, p_draft.value,
      p_draft.audio_hash, p_draft.duration_sec)
    on conflict (attempt_id, question_id) do update set
      writer = excluded.writer, revision = excluded.revision, value = excluded.value, saved_at = now(),
      audio_hash = excluded.audio_hash, duration_sec = excluded.duration_sec,
      audio_key = case when excluded.audio_hash is not null then held.audio_key end
    where (excluded.writer, excluded.revision) > (held.writer, held.revision);
    if found then
      return 'saved';
    end if;
  end if;

  -- A repeat of what counts, or of something that its writer has since replaced.
  if exists (
    select from public.attempt_answers
    where attempt_id = p_attempt.id and question_id = p_draft.question_id
      and ((value, audio_hash) is not distinct from (p_draft.value, p_draft.audio_hash)
        or (writer = p_draft.writer and revision > p_draft.revision))
  ) then
    return 'saved';
  end if;
  perform private.keep_draft_apart(p_attempt.id, p_draft, cause);
  return cause;
end $$;

-- Each draft has its own outcome, so one that is refused holds up no other.
create function private.store_drafts(p_hold private.guest_hold, p_answers jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  attempt constant public.assessment_attempts := p_hold.attempt;
  sent jsonb;
  question jsonb;
  draft private.answer_draft;
  problem text;
  results jsonb := '[]';
begin
  for sent, question in
    select answer, jsonb_path_query_first(sets.questions, '$[*] ? (@.id == $questionId)', answer)
    from jsonb_array_elements(p_answers) answer, public.question_sets sets where sets.id = attempt.question_set_id
  loop
    draft := (sent ->> 'questionId', p_hold.writer, (sent ->> 'revision')::integer, sent ->> 'value',
      sent ->> 'audioHash', (sent ->> 'durationSec')::numeric);
    problem := private.draft_problem(draft, question);
    if problem is null and question ->> 'type' = 'mcq' then
      draft.value := array_to_string(
        array(select distinct unnest(string_to_array(draft.value, ',')::integer[]) order by 1), ',');
    end if;
    results := results || jsonb_strip_nulls(jsonb_build_object(
      'questionId', draft.question_id, 'revision', draft.revision, 'message', problem,
      'outcome', case when problem is null then private.store_draft(attempt, draft) else 'refused' end
    ));
  end loop;
  return results;
end $$;

create function public.guest_save(
  p_token text, p_key text, p_writer integer, p_answers jsonb, p_submit boolean default false
) returns jsonb language plpgsql set search_path = '' as $$
declare
  hold constant private.guest_hold := private.hold_attempt(p_token, p_key, p_writer);
  results constant jsonb := private.store_drafts(hold, p_answers);
  attempt public.assessment_attempts := hold.attempt;
begin
  if p_submit and attempt.submitted_at is null and hold.writer = attempt.writer
    and not results @> '[{"outcome": "refused"}]'
  then
    update public.assessment_attempts set submitted_at = least(now(), deadline)
    where id = attempt.id returning * into attempt;
    perform private.close_attempts(array[attempt.id]);
  end if;
  return private.sync_reply(attempt, hold.writer) || jsonb_build_object('results', results);
end $$;
