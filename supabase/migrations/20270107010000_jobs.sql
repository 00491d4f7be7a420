create type public.education_level as enum ('none', 'secondary', 'diploma', 'bachelor', 'master', 'doctorate');
create type public.job_status as enum ('draft', 'open', 'closed');
create type public.job_source as enum ('manual', 'upload', 'ai');
create type public.salary_period as enum ('year', 'month', 'hour');

create table public.jobs (
  id uuid primary key default gen_random_uuid(),
  recruiter_id uuid not null references public.users on delete cascade,
  title text not null check (char_length(btrim(title)) between 3 and 120),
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
  created_at timestamptz not null default now()
);
alter table public.jobs enable row level security;
