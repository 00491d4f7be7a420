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
create index applications_by_candidate on public.applications (candidate_id, stage_changed_at desc, id desc);
create index applications_by_recruiter on public.applications (recruiter_id, stage);
create index applications_by_intro_video on public.applications (intro_video_key);
create index applications_by_resume on public.applications (resume_key);
-- Nothing is granted: both sides read through functions, so a fit score cannot reach a candidate.
alter table public.applications enable row level security;

create table public.application_history (
  id bigint generated always as identity primary key,
  application_id uuid not null references public.applications on delete cascade,
  stage public.stage not null,
  changed_at timestamptz not null default now(),
  changed_by uuid references public.users on delete set null
);
create index history_by_application on public.application_history (application_id, id);
create index history_by_author on public.application_history (changed_by);
alter table public.application_history enable row level security;
