-- Text as search reads it. C++, C#, .NET, R&D and % are words, and so is each Chinese or Japanese character.
create function private.search_words(p_text text) returns table (word text, place bigint)
language plpgsql immutable set search_path = '' as $$
begin
  return query
  select left(parts[1], 40), ordinal
  from regexp_matches(
    replace(private.fold(p_text), '''', ''),
    '\.net\M|[%\u3041-\u9fff]|\w&\w\M|[^[:space:][:punct:]$£€+<=>^`|~\u3041-\u9fff]+(?:\+\+|#)?', 'g'
  ) with ordinality as matched (parts, ordinal);
end $$;

create function private.singular(p_word text) returns text
language sql immutable set search_path = '' as $$
  select regexp_replace(p_word, '(?<=...)s$', '')
$$;

create function private.stem(p_word text) returns text
language sql immutable set search_path = '' as $$
  select coalesce((ts_lexize('pg_catalog.english_stem', p_word))[1], p_word)
$$;

-- The open jobs, as search filters them. A mark on each of `words` says where it comes from:
--   none  any word of the job, with its position      s:  a skill
--   h:    a word of its heading, or its stem          l:  a word of its location, or "remote"
--   p:    how a word of its heading begins            c:  its currency
--   e:    each education level that is enough for it
-- The heading is what a result shows: title, skills, employer and place.
create table private.job_listings (
  job_id uuid primary key references public.jobs on delete cascade,
  published_at timestamptz not null,
  yearly_min numeric,
  yearly_max numeric,
  words tsvector not null
) with (toast_tuple_target = 8160);
create index job_listings_newest on private.job_listings (published_at, job_id);
create index job_listings_by_words on private.job_listings using gin (words) with (gin_pending_list_limit = 256);
create index job_listings_by_lowest_pay on private.job_listings (yearly_min);
create index job_listings_by_highest_pay on private.job_listings (yearly_max);
alter table private.job_listings enable row level security;

create function private.listing_words(p_job public.jobs, p_employer_name text) returns tsvector
language plpgsql stable set search_path = '' set jit = off as $$
declare
  heading text := concat_ws(' ', p_job.title, array_to_string(p_job.skills, ' '), p_employer_name,
    p_job.location, case when p_job.remote then 'remote' end);
begin
  return (
    select coalesce(string_agg(format('%L:%s', private.singular(word), place), ' '), '')::tsvector
    from private.search_words(heading || ' ' || p_job.description)
  ) || array_to_tsvector(array(
    with heading_words as (select word from private.search_words(heading)),
    -- "frontend" finds "Front-End Developer".
    joined_words as (select word || lead(word, 1, '') over (order by place) from private.search_words(p_job.title))
    select 'h:' || unnest(array[private.singular(word), private.stem(word)])
    from (table heading_words union table joined_words) stemmed
    union select 'p:' || left(word, size) from heading_words, generate_series(1, char_length(word)) size
    union select 's:' || private.fold(skill) from unnest(p_job.skills) skill
    union select 'l:' || word from private.search_words(concat(p_job.location, case when p_job.remote then ' remote' end))
    union select 'c:' || p_job.currency
    union select 'e:' || unnest(enum_range(p_job.education_level, null))
  ));
end $$;

create function private.list_job(p_job public.jobs) returns void
language plpgsql set search_path = '' as $$
declare
  periods_a_year integer := case p_job.salary_period when 'hour' then 2080 when 'month' then 12 else 1 end;
begin
  delete from private.job_listings where job_id = p_job.id;
  insert into private.job_listings
  select p_job.id, p_job.published_at,
    coalesce(p_job.salary_min, p_job.salary_max) * periods_a_year,
    coalesce(p_job.salary_max, p_job.salary_min) * periods_a_year,
    private.listing_words(p_job, employer_name)
  from public.users where id = p_job.recruiter_id and private.job_is_open(p_job.id);
end $$;

create function private.list_saved_job() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.list_job(new);
  return null;
end $$;
create trigger list_saved_job after insert or update on public.jobs
  for each row execute function private.list_saved_job();

create function private.list_recruiter_jobs() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.list_job(job) from public.jobs job where recruiter_id = new.id and status = 'open';
  return null;
end $$;
create trigger list_recruiter_jobs after update on public.users for each row
  when ((old.employer_name, old.deletion_requested_at) is distinct from (new.employer_name, new.deletion_requested_at))
  execute function private.list_recruiter_jobs();
