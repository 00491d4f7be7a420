create function private.own_assessment(p_id uuid) returns public.assessments
language plpgsql stable set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('recruiter');
  assessment public.assessments;
begin
  select * into assessment from public.assessments where id = p_id and recruiter_id = caller;
  if not found then
    perform private.refuse(404, 'not_found', 'This assessment was not found.');
  end if;
  return assessment;
end $$;

create function private.assessment_outline(p_assessment public.assessments) returns jsonb
language sql stable set search_path = '' as $$
  select to_jsonb(p_assessment) - 'revoked_tokens' - 'recruiter_id' || jsonb_build_object(
    'job_title', job.title,
    'is_open', p_assessment.expires_at > now(),
    'question_count', question_set.question_count,
    'total_points', question_set.total_points
  )
  from public.jobs job, public.question_sets question_set
  where job.id = p_assessment.job_id and question_set.id = p_assessment.question_set_id
$$;

create function public.read_assessment(p_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  assessment constant public.assessments := private.own_assessment(p_id);
begin
  return private.assessment_outline(assessment) || jsonb_build_object(
    'job_skills', (select skills from public.jobs where id = assessment.job_id),
    'questions', (select questions from public.question_sets where id = assessment.question_set_id)
  );
end $$;

-- The chosen job; or, for a typed role, the recruiter's job of that title or else a new draft.
create function private.job_for_role(p_recruiter_id uuid, p_job_id uuid, p_role_title text) returns uuid
language plpgsql set search_path = '' as $$
declare
  job_id uuid;
begin
  if p_job_id is not null then
    if not exists (select from public.jobs where id = p_job_id and recruiter_id = p_recruiter_id) then
      perform private.refuse(404, 'not_found', 'This job was not found. Choose the role again.');
    end if;
    return p_job_id;
  end if;
  if char_length(btrim(coalesce(p_role_title, ''))) not between 3 and 120 then
    perform private.refuse(400, 'bad_role', 'The role needs 3 to 120 characters.');
  end if;
  select id into job_id from public.jobs
  where recruiter_id = p_recruiter_id and status <> 'closed' and private.fold(title) = private.fold(p_role_title)
  order by created_at desc limit 1;
  if not found then
    insert into public.jobs (recruiter_id, title) values (p_recruiter_id, btrim(p_role_title))
    returning id into job_id;
  end if;
  return job_id;
end $$;

-- Gives a new key to every version of a question that has the fields of p_match, and rescores.
create function private.replace_answer_key(p_assessment_id uuid, p_match jsonb, p_correct jsonb) returns integer
language plpgsql set search_path = '' as $$
declare
  set_ids uuid[];
  attempt_ids uuid[];
begin
  with changed as (
    update public.question_sets target
    set questions = jsonb_set(target.questions, array[(place - 1)::text, 'correct'], p_correct)
    from public.question_sets source, jsonb_array_elements(source.questions) with ordinality item (question, place)
    where source.assessment_id = p_assessment_id and target.id = source.id
      and question || p_match = question and question -> 'correct' <> p_correct
    returning target.id
  )
  select array_agg(id) into set_ids from changed;
  if set_ids is null then
    return 0;
  end if;
  -- Running attempts are locked too, so that none closes on the old key meanwhile.
  select coalesce(array_agg(id) filter (where submitted_at is not null), '{}') into attempt_ids from (
    select id, submitted_at from public.assessment_attempts
    where question_set_id = any (set_ids) order by id for no key update
  ) locked;
  perform private.rescore_attempts(attempt_ids);
  return (select count(*) from private.visible_attempts where id = any (attempt_ids));
end $$;

-- Creates or edits. The app chooses the id, so a call repeated after a lost reply makes nothing twice.
create function public.save_assessment(
  p_id uuid, p_title text, p_time_limit_min integer, p_mode public.link_mode, p_expires_at timestamptz,
  p_questions jsonb, p_job_id uuid default null, p_role_title text default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('recruiter');
  checked constant jsonb := private.checked_questions(p_questions);
  earlier public.assessments;
  set_id uuid;
begin
  perform pg_advisory_xact_lock(hashtext('save_assessment'), hashtext(caller::text));
  if exists (select from public.assessments where id = p_id) then
    earlier := private.own_assessment(p_id);
  end if;
  if char_length(btrim(coalesce(p_title, ''))) not between 3 and 120 then
    perform private.refuse(400, 'bad_title', 'The title needs 3 to 120 characters.');
  elsif coalesce(p_time_limit_min, 0) not between 5 and 180 then
    perform private.refuse(400, 'bad_time_limit', 'The time limit must be 5 to 180 minutes.');
  elsif p_expires_at is null or not isfinite(p_expires_at)
    or (p_expires_at <= now() and p_expires_at is distinct from earlier.expires_at) then
    perform private.refuse(400, 'bad_closing_time', 'Choose a closing time in the future.');
  end if;

  -- The same words with another key are a correction, not a new question.
  perform private.replace_answer_key(earlier.id, question - 'correct' - 'points', question -> 'correct')
  from jsonb_array_elements(checked) question where earlier.id is not null and question ? 'correct';
  set_id := coalesce(
    (select id from public.question_sets where id = earlier.question_set_id and questions = checked),
    gen_random_uuid()
  );
  insert into public.assessments as saved
    (id, job_id, recruiter_id, title, time_limit_min, mode, question_set_id, expires_at)
  values (
    p_id, private.job_for_role(caller, p_job_id, p_role_title), caller,
    btrim(p_title), p_time_limit_min, p_mode, set_id, p_expires_at
  )
  on conflict (id) do update set
    job_id = excluded.job_id, title = excluded.title, time_limit_min = excluded.time_limit_min,
    mode = excluded.mode, question_set_id = excluded.question_set_id, expires_at = excluded.expires_at
  where saved.recruiter_id = caller;
  insert into public.question_sets (id, assessment_id, questions) values (set_id, p_id, checked)
  on conflict (id) do nothing;
  return public.read_assessment(p_id);
end $$;

create function public.close_assessment(p_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.own_assessment(p_id);
  update public.assessments set expires_at = least(expires_at, now()) where id = p_id;
end $$;

create function public.revoke_shared_link(p_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.own_assessment(p_id);
  update public.assessments
  set revoked_tokens = revoked_tokens || token, token = private.new_token(), token_issued_at = now()
  where id = p_id;
end $$;

grant execute on function
  public.read_assessment, public.save_assessment, public.close_assessment, public.revoke_shared_link
to authenticated;
