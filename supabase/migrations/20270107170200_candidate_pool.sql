create index applications_by_fit on public.applications (job_id, coalesce(ai_fit_score, -1), created_at, id);

-- A condition: every word of the text starts one of the entry's words. A word holds none of LIKE's wildcards.
-- Text search would do too, but it takes any prefix for a common one, and walks the whole pool to find one name.
create function private.pool_search(p_text text) returns text
language sql stable set search_path = '' as $$
  select coalesce(string_agg(format('entry.words like %L', '% ' || word || '%'), ' and '), 'false')
  from unnest(private.pool_words(p_text)) word
$$;

-- The pool's filters as a condition on `entry`, a row of pool_entries. It holds only the filters
-- in use, with their values as quoted literals, so that each combination gets the index that suits it.
create function private.pool_condition(p_recruiter_id uuid, p_filters jsonb) returns text
language plpgsql stable set search_path = '' as $$
declare
  wanted record;
  conditions text[] := array[format('entry.recruiter_id = %L', p_recruiter_id)];
begin
  select * into wanted from jsonb_to_record(p_filters)
    as (search text, "searchedSkill" text, skills text[], "minYears" numeric, "jobId" uuid, stage public.stage);
  if greatest(char_length(wanted.search), char_length(wanted."searchedSkill")) > 120 then
    perform private.refuse(400, 'bad_input', 'Search for at most 120 characters.');
  elsif cardinality(wanted.skills) > 30 then
    perform private.refuse(400, 'bad_input', 'Filter by at most 30 skills.');
  end if;

  if wanted."jobId" is not null then
    conditions := conditions || format('entry.job_id = %L', wanted."jobId");
  end if;
  if wanted.stage is not null then
    conditions := conditions || format('entry.stage = %L', wanted.stage);
  end if;
  if wanted."minYears" > 0 then
    conditions := conditions || format('entry.experience_years >= %L', wanted."minYears");
  end if;
  if wanted.skills <> '{}' then
    conditions := conditions
      || format('entry.folded_skills @> %L', array(select private.fold(skill) from unnest(wanted.skills) skill));
  end if;
  if btrim(wanted.search) <> '' then
    conditions := conditions
      || format('((%s) or (%s))', private.pool_search(wanted.search), private.pool_search(wanted."searchedSkill"));
  end if;
  return array_to_string(conditions, ' and ');
end $$;

-- A page of the caller's applicants, newest or best-fitting first. `p_after` is the last page's `next`.
create function public.candidate_pool(p_filters jsonb default '{}', p_after jsonb default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  page_size constant integer := 20;
  caller_id constant uuid := private.require_caller('recruiter');
  is_ranked constant boolean := p_filters @> '{"ranked": true}';
  source text := 'private.pool_entries entry';
  sort_key text[] := array['entry.created_at', 'entry.application_id'];
  last_key text := format('%L, %L', p_after ->> 'created_at', p_after ->> 'id');
  condition text := private.pool_condition(caller_id, p_filters);
  ids uuid[];
  page jsonb;
begin
  if is_ranked then
    source := source || ' join public.applications ranked on (ranked.id, ranked.job_id) = (application_id, entry.job_id)';
    sort_key := array['coalesce(ranked.ai_fit_score, -1)', 'ranked.created_at', 'ranked.id'];
    last_key := format('%L, %s', coalesce(p_after ->> 'fit_score', '-1'), last_key);
  end if;
  if p_after ? 'id' then
    condition := format('%s and (%s) < (%s)', condition, array_to_string(sort_key, ', '), last_key);
  end if;
  execute format(
    'select array(select application_id from %s where %s order by %s desc limit %s)',
    source, condition, array_to_string(sort_key, ' desc, '), page_size + 1
  ) into ids;

  select coalesce(jsonb_agg(applicant order by place), '[]') into page
  from unnest(ids[:page_size]) with ordinality as listed (id, place), lateral (
    select application.id, name, job_id, job.title as job_title, stage, experience_years, facts.location,
      application.created_at, ai_fit_score as fit_score, ai_fit_reason as fit_reason, ai_fit_engine as fit_engine
    from public.applications application
    join private.applicant_facts facts on facts.application_id = application.id
    join public.jobs job on job.id = application.job_id
    where application.id = listed.id limit 1
  ) applicant;

  return jsonb_build_object('rows', page, 'next', case when cardinality(ids) > page_size then jsonb_build_object(
    'id', page -> -1 -> 'id', 'created_at', page -> -1 -> 'created_at', 'fit_score', page -> -1 -> 'fit_score'
  ) end);
end $$;
grant execute on function public.candidate_pool to authenticated;
