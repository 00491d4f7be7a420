-- 500 attempts after the id p_after. The last page also lists every question that anyone was given.
create function public.export_results(p_assessment_id uuid, p_after uuid default null) returns jsonb
language plpgsql security definer set search_path = '' set jit = off as $$
declare
  page_size constant integer := 500;
  assessment constant public.assessments := private.own_assessment(p_assessment_id);
  ids constant uuid[] := array(
    select id from public.assessment_attempts
    where assessment_id = p_assessment_id and (p_after is null or id > p_after) order by id limit page_size
  );
begin
  perform public.close_overdue_attempts(p_assessment_id);
  return jsonb_build_object(
    'next', ids[page_size],
    'rows', array(
      select to_jsonb(attempt) || jsonb_build_object('scores', (
        -- Null is "to score". A question with no answer has 0, and one that was not asked has no entry.
        select jsonb_object_agg(
          question ->> 'id', case when is_scorable then coalesce(override_score, suggested_score) else 0 end
        )
        from public.question_sets cross join jsonb_array_elements(questions) question
        left join public.attempt_answers on attempt_id = attempt.id and question_id = question ->> 'id'
        where question_sets.id = attempt.question_set_id and attempt.submitted_at is not null
      ))
      from private.visible_attempts attempt where id = any (ids)
    ),
    'questions', case when ids[page_size] is null then array(
      select jsonb_build_object('id', id, 'prompt', prompt) from (
        select distinct on (question ->> 'id') question ->> 'id' as id, question -> 'prompt' as prompt, place,
          question_set.id <> assessment.question_set_id as is_former
        from public.question_sets question_set, jsonb_array_elements(questions) with ordinality item (question, place)
        where question_set.assessment_id = p_assessment_id and (
          question_set.id = assessment.question_set_id
          or exists (select from public.assessment_attempts where question_set_id = question_set.id)
        )
        order by question ->> 'id', is_former
      ) asked order by is_former, place, id
    ) end
  );
end $$;

create function public.export_invites(p_assessment_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.own_assessment(p_assessment_id);
  perform public.close_overdue_attempts(p_assessment_id);
  return jsonb_build_object('rows', array(
    select invite from private.visible_invites invite
    where assessment_id = p_assessment_id and not from_shared_link order by created_at, email
  ));
end $$;

grant execute on function public.export_results, public.export_invites to authenticated;
