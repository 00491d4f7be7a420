create function private.each_fits(p_texts text[], p_max_chars integer) returns boolean
language sql immutable set search_path = '' as $$
  select coalesce(array_ndims(p_texts), 1) = 1 and not exists (
    select from unnest(p_texts) item where item is null or btrim(item) = '' or char_length(item) > p_max_chars
  )
$$;
grant execute on function private.each_fits to authenticated;

create table public.candidate_profiles (
  user_id uuid primary key references public.users on delete cascade,
  headline text not null default '' check (char_length(headline) <= 120),
  skills text[] not null default '{}' check (cardinality(skills) <= 30 and private.each_fits(skills, 60)),
  experience_years numeric not null default 0 check (experience_years between 0 and 60),
  education_level public.education_level not null default 'none',
  location text not null default '' check (char_length(location) <= 120),
  resume_key text,
  resume_name text,
  resume_saved_at timestamptz,
  intro_video_key text,
  intro_duration_sec numeric,
  intro_saved_at timestamptz,
  resume_feedback jsonb
);

alter table public.candidate_profiles enable row level security;
-- Files are attached by functions, which check whose they are.
grant select, update (headline, skills, experience_years, education_level, location)
  on public.candidate_profiles to authenticated;
create policy "Candidates read their own profile" on public.candidate_profiles
  for select to authenticated using (user_id = (select auth.uid()));
create policy "Candidates edit their own profile" on public.candidate_profiles
  for update to authenticated using (user_id = (select auth.uid()));

create function private.open_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.candidate_profiles (user_id) values (new.id);
  return null;
end $$;

create trigger every_candidate_has_a_profile after insert on public.users
  for each row when (new.role = 'candidate') execute function private.open_profile();
