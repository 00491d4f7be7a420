create type public.identity_check as enum ('none', 'passed', 'failed', 'review');

create table public.assessment_attempts (
  id uuid primary key default gen_random_uuid(),
  invite_id uuid not null unique references public.assessment_invites on delete cascade,
  assessment_id uuid not null references public.assessments on delete cascade,
  question_set_id uuid not null references public.question_sets on delete cascade,
  key_hash bytea not null,
  writer integer not null default 1,
  reference text not null default private.new_code(8),
  started_at timestamptz not null default now(),
  deadline timestamptz not null,
  submitted_at timestamptz,
  -- Points so far: each answer's override, or else its suggested score.
  score numeric,
  identity_check public.identity_check not null default 'none',
  deletion_requested_at timestamptz
);
alter table public.assessment_attempts enable row level security;

create table public.attempt_answers (
  attempt_id uuid not null references public.assessment_attempts on delete cascade,
  question_id text not null,
  -- For multiple choice, the chosen indexes in rising order: '0,2'.
  value text,
  audio_key text,
  audio_hash text,
  writer integer not null,
  revision integer not null,
  saved_at timestamptz not null default now(),
  suggested_score numeric,
  score_reason text,
  score_engine text,
  score_status public.analysis_status,
  transcript text,
  override_score numeric,
  override_by uuid references public.users on delete set null,
  override_at timestamptz,
  primary key (attempt_id, question_id)
);
alter table public.attempt_answers enable row level security;

create table public.late_answers (
  id uuid primary key default gen_random_uuid(),
  attempt_id uuid not null references public.assessment_attempts on delete cascade,
  question_id text not null,
  value text,
  audio_key text,
  audio_hash text,
  writer integer not null,
  revision integer not null,
  arrived_at timestamptz not null default now(),
  -- Null until the recruiter decides.
  accepted boolean
);
alter table public.late_answers enable row level security;
