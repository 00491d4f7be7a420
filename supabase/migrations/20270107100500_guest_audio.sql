-- Before the file is stored: saves the draft like any other, and says where the file belongs.
create function public.guest_announce_audio(p_token text, p_key text, p_writer integer, p_draft jsonb)
returns jsonb language plpgsql set search_path = '' as $$
declare
  hold constant private.guest_hold := private.hold_attempt(p_token, p_key, p_writer);
begin
  return jsonb_build_object(
    'results', private.store_drafts(hold, jsonb_build_array(p_draft)),
    'audioKey', private.audio_key_for((hold.attempt).id, p_draft ->> 'audioHash'),
    'sync', private.sync_reply(hold.attempt, hold.writer)
  );
end $$;

-- After the file is stored: gives it to whichever answer announced its hash, before closing or after.
-- Also names the takes that have been replaced, for deletion.
create function public.guest_attach_audio(p_token text, p_key text, p_writer integer, p_audio_hash text)
returns jsonb language plpgsql set search_path = '' as $$
declare
  hold constant private.guest_hold := private.hold_attempt(p_token, p_key, p_writer);
  attempt constant public.assessment_attempts := hold.attempt;
  arrived constant text := private.audio_key_for(attempt.id, p_audio_hash);
  question text;
begin
  update public.late_answers set audio_key = arrived where attempt_id = attempt.id and audio_hash = p_audio_hash;
  for question in
    update public.attempt_answers set audio_key = arrived
    where attempt_id = attempt.id and audio_hash = p_audio_hash and audio_key is distinct from arrived
    returning question_id
  loop
    continue when attempt.submitted_at is null;
    perform private.score_answer_afresh(attempt.id, question);
  end loop;

  return jsonb_build_object('sync', private.sync_reply(attempt, hold.writer), 'replacedKeys', array(
    select jsonb_array_elements_text(private.files_in(array[attempt.id]) -> 'answer-audio')
    except
    select unnest(array[audio_key, private.audio_key_for(attempt.id, audio_hash)]) from (
      select audio_key, audio_hash from public.attempt_answers where attempt_id = attempt.id
      union
      select audio_key, audio_hash from public.late_answers where attempt_id = attempt.id
    ) recordings
  ));
end $$;

create function public.guest_audio_key(p_token text, p_key text, p_question_id text) returns jsonb
language plpgsql set search_path = '' as $$
declare
  attempt constant public.assessment_attempts := (private.hold_attempt(p_token, p_key)).attempt;
  recording constant text :=
    (select audio_key from public.attempt_answers where attempt_id = attempt.id and question_id = p_question_id);
begin
  if attempt.submitted_at is not null then
    perform private.refuse_guest_link('submitted');
  elsif recording is null then
    perform private.refuse(404, 'no_recording', 'No recording has arrived for this question.');
  end if;
  return jsonb_build_object('audioKey', recording);
end $$;
