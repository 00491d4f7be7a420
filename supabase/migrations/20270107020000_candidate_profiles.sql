create table public.candidate_profiles (
  user_id uuid primary key references public.users on delete cascade,
  headline text not null default '',
  skills text[] not null default '{}',
  experience_years numeric not null default 0,
  education_level public.education_level not null default 'none',
  location text not null default '',
  resume_key text,
  resume_name text,
  intro_video_key text,
  resume_feedback jsonb
);
alter table public.candidate_profiles enable row level security;
