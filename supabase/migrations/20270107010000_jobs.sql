create type public.education_level as enum ('none', 'secondary', 'diploma', 'bachelor', 'master', 'doctorate');
create type public.job_status as enum ('draft', 'open', 'closed');
create type public.job_source as enum ('manual', 'upload', 'ai');
create type public.salary_period as enum ('year', 'month', 'hour');

create table public.jobs (
  id uuid primary key default gen_random_uuid(),
  recruiter_id uuid not null default auth.uid() references public.users on delete cascade,
  title text not null,
  description text not null default '',
  skills text[] not null default '{}',
  location text not null default '',
  remote boolean not null default false,
  education_level public.education_level not null default 'none',
  salary_min numeric,
  salary_max numeric,
  salary_period public.salary_period not null default 'year',
  currency text not null default 'USD',
  status public.job_status not null default 'draft',
  source public.job_source not null default 'manual',
  -- The questions last asked in this job's video interviews.
  interview_questions text[] not null default '{}',
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  published_at timestamptz
);
create index jobs_by_recruiter on public.jobs (recruiter_id, status, created_at desc, id desc);

-- Trimmed, in the order given, with no blanks and no repeats.
create function private.tidy_skills(p_skills text[]) returns text[]
language sql immutable set search_path = '' as $$
  select coalesce(array_agg(skill order by place), '{}') from (
    select distinct on (private.fold(skill)) btrim(regexp_replace(skill, '\s+', ' ', 'g')) as skill, place
    from unnest(p_skills) with ordinality as given (skill, place)
    where skill ~ '\S'
    order by private.fold(skill), place
  ) kept
$$;
grant execute on function private.tidy_skills to authenticated;

-- The first rule that a job breaks, as a sentence, or null.
create function private.job_problem(p_job public.jobs) returns text
language sql immutable set search_path = '' as $$
  select case
    when char_length(p_job.title) not between 3 and 120 then 'The title needs 3 to 120 characters.'
    when char_length(p_job.description) > 20000 then 'The description can have at most 20,000 characters.'
    when char_length(p_job.location) > 120 then 'The location can have at most 120 characters.'
    when cardinality(p_job.skills) > 30 then 'A job can list at most 30 skills.'
    when exists (select from unnest(p_job.skills) skill where char_length(skill) > 60)
      then 'A skill can have at most 60 characters.'
    when p_job.status <> 'draft' and cardinality(p_job.skills) = 0 then 'Add at least 1 skill to publish.'
    when least(p_job.salary_min, p_job.salary_max) < 0 or greatest(p_job.salary_min, p_job.salary_max) > 1e10
      then 'A salary must be between 0 and 10,000,000,000.'
    when p_job.salary_min > p_job.salary_max then 'The maximum salary must be at least the minimum.'
    when p_job.currency !~ '^[A-Z]{3}$' then 'The currency needs three letters, such as EUR.'
  end
$$;

create function private.check_job() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  problem text;
begin
  new.id := coalesce(old.id, new.id);
  new.title := btrim(regexp_replace(new.title, '\s+', ' ', 'g'));
  new.location := btrim(new.location);
  new.currency := upper(btrim(new.currency));
  new.skills := private.tidy_skills(new.skills);
  new.updated_at := now();
  -- A reopened job keeps its date, so closing and reopening does not lift it in search.
  if new.status <> 'draft' then new.published_at := coalesce(new.published_at, now()); end if;

  problem := case
    when new.status = 'draft' and old.status <> 'draft' then 'A published job cannot become a draft. Close it instead.'
    else private.job_problem(new)
  end;
  if problem is not null then perform private.refuse(400, 'bad_job', problem); end if;
  return new;
end $$;
create trigger check_job before insert or update on public.jobs
  for each row execute function private.check_job();

create function private.job_is_open(p_job_id uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.jobs job join public.users recruiter on recruiter.id = job.recruiter_id
    where job.id = p_job_id and job.status = 'open' and recruiter.deletion_requested_at is null
  )
$$;

-- Candidates have no policy: they read jobs through functions that leave the interview questions out.
-- The app chooses a new job's id and upserts, so that a save sent twice makes one job.
alter table public.jobs enable row level security;
grant select,
  insert (id, title, description, skills, location, remote, education_level,
    salary_min, salary_max, salary_period, currency, status, source),
  update (id, title, description, skills, location, remote, education_level,
    salary_min, salary_max, salary_period, currency, status, source)
  on public.jobs to authenticated;
create policy "Recruiters read their own jobs" on public.jobs
  for select to authenticated using (recruiter_id = (select auth.uid()));
create policy "Recruiters post their own jobs" on public.jobs
  for insert to authenticated
  with check (recruiter_id = (select auth.uid()) and (select private.caller_is('recruiter')));
create policy "Recruiters edit their own jobs" on public.jobs
  for update to authenticated
  using (recruiter_id = (select auth.uid()) and (select private.caller_is('recruiter')));
