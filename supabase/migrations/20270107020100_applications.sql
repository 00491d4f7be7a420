create type public.stage as enum ('Pending', 'Reviewed', 'Interviewing', 'Assessment', 'Hired', 'Rejected');

-- An application outlives its job: the candidate keeps it when the recruiter is purged.
create table public.applications (
  id uuid primary key default gen_random_uuid(),
  job_id uuid references public.jobs on delete set null,
  recruiter_id uuid references public.users on delete set null,
  candidate_id uuid not null references public.users on delete cascade,
  intro_video_key text not null,
  resume_key text,
  resume_name text,
  stage public.stage not null default 'Pending',
  ai_fit_score integer,
  ai_fit_reason text,
  ai_fit_engine text,
  created_at timestamptz not null default now(),
  stage_changed_at timestamptz not null default now(),
  unique (job_id, candidate_id)
);
alter table public.applications enable row level security;

create table public.application_history (
  id bigint generated always as identity primary key,
  application_id uuid not null references public.applications on delete cascade,
  stage public.stage not null,
  changed_at timestamptz not null default now(),
  changed_by uuid references public.users on delete set null
);
alter table public.application_history enable row level security;
