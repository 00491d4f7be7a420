-- The built-in result behind an application's fit score, and a hash of all that went into it.
-- While the hash holds, the stored score stands, a model's refinement included.
create table private.fit_drafts (
  application_id uuid primary key references public.applications on delete cascade,
  fingerprint text not null,
  score integer not null check (score between 0 and 100)
);
alter table private.fit_drafts enable row level security;

-- All that ranking may know of an applicant: no name, contact details, address or age.
create view private.ranking_inputs as
select application_id as id, profile_skills || resume_skills as skills, experience_years as "experienceYears",
  education_level as "educationLevel", resume_text as "resumeText"
from private.applicant_facts;

create function private.job_to_rank_for(p_recruiter_id uuid, p_filters jsonb) returns json
language plpgsql stable set search_path = '' as $$
declare
  job json;
begin
  select json_build_object('title', title, 'description', description, 'skills', skills, 'educationLevel', education_level)
  into job from public.jobs where id = (p_filters ->> 'jobId')::uuid and recruiter_id = p_recruiter_id;
  if not found then
    perform private.refuse(404, 'not_found', 'This job is no longer available.');
  end if;
  return job;
end $$;

-- The next applicants of the filtered pool whose score is missing or out of date. `p_method` names the rules and engine.
create function public.applicants_to_score(
  p_recruiter_id uuid, p_filters jsonb, p_method text, p_limit integer, p_after_id uuid default null
) returns json language plpgsql stable set search_path = '' as $$
declare
  job constant json := private.job_to_rank_for(p_recruiter_id, p_filters);
  applicants json;
begin
  execute format($query$
    select coalesce(json_agg(stale), '[]') from (
      select applicant.* from (
        select application_id from private.pool_entries entry
        where %s and ($2 is null or application_id > $2) order by application_id
      ) entry, lateral (
        select input.*, md5($1 || input::text) as fingerprint
        from private.ranking_inputs input where id = entry.application_id limit 1
      ) applicant
      where fingerprint is distinct from (select fingerprint from private.fit_drafts where application_id = applicant.id)
      order by entry.application_id limit $3
    ) stale
  $query$, private.pool_condition(p_recruiter_id, p_filters))
  into applicants using md5(p_method || job::text), p_after_id, p_limit;
  return json_build_object('job', job, 'applicants', applicants);
end $$;

-- Of the filtered pool's best by the built-in score, those that `p_engine` has not refined yet.
create function public.applicants_to_refine(p_recruiter_id uuid, p_filters jsonb, p_engine text, p_limit integer)
returns json language plpgsql stable set search_path = '' as $$
declare
  applicants json;
begin
  execute format($query$
    select coalesce(json_agg(input order by input.id), '[]') from (
      select application_id from private.pool_entries entry join private.fit_drafts using (application_id)
      where %s order by score desc, created_at desc, application_id desc limit $2
    ) best
    join public.applications application on application.id = best.application_id and ai_fit_engine <> $1
    join private.ranking_inputs input on input.id = best.application_id
  $query$, private.pool_condition(p_recruiter_id, p_filters))
  into applicants using p_engine, p_limit;
  return json_build_object('job', private.job_to_rank_for(p_recruiter_id, p_filters), 'applicants', applicants);
end $$;

-- `p_result` is `{ engine, fits: [{ id, score, reason, fingerprint? }] }`. A built-in fit carries its fingerprint.
create function public.store_fits(p_recruiter_id uuid, p_result jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  -- Locks in one order, so that two rankings at once cannot wait for each other.
  perform from public.applications
  where id = any (array(select id from jsonb_to_recordset(p_result -> 'fits') as (id uuid)))
  order by id for no key update;

  with stored as (
    update public.applications application
    set ai_fit_score = fit.score, ai_fit_reason = fit.reason, ai_fit_engine = p_result ->> 'engine'
    from jsonb_to_recordset(p_result -> 'fits') as fit (id uuid, score integer, reason text, fingerprint text)
    where application.id = fit.id and application.recruiter_id = p_recruiter_id
    returning fit.id, fit.fingerprint, fit.score
  )
  insert into private.fit_drafts select * from stored where fingerprint is not null
  on conflict (application_id) do update set fingerprint = excluded.fingerprint, score = excluded.score;
end $$;
