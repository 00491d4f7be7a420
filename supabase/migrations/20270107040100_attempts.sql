create type public.identity_check as enum ('none', 'passed', 'failed', 'review');

-- No client reaches these tables. Guests go through the guest function, recruiters through SQL functions.
create table public.assessment_attempts (
  id uuid primary key default gen_random_uuid(),
  invite_id uuid not null unique references public.assessment_invites on delete cascade,
  assessment_id uuid not null references public.assessments on delete cascade,
  question_set_id uuid not null references public.question_sets on delete cascade,
  -- Of the link token and the key of the device that started, which is writer 1.
  key_hash bytea not null,
  writer integer not null default 1,
  reference text not null default private.new_code(8),
  started_at timestamptz not null default now(),
  deadline timestamptz not null,
  submitted_at timestamptz,
  -- Points so far: each answer's override, or else its suggested score.
  score numeric,
  max_score numeric not null default 0,
  answered_count integer not null default 0,
  to_score_count integer not null default 0,
  awaits_scoring_queue boolean not null default false,
  identity_check public.identity_check not null default 'none',
  deletion_requested_at timestamptz
);
create index attempts_by_key on public.assessment_attempts (key_hash);
create index attempts_by_assessment on public.assessment_attempts (assessment_id, started_at);
create index attempts_by_question_set on public.assessment_attempts (question_set_id);
create index attempts_running on public.assessment_attempts (deadline) where submitted_at is null;
create index attempts_awaiting_scoring_queue on public.assessment_attempts (id) where awaits_scoring_queue;
create index attempts_awaiting_deletion on public.assessment_attempts (deletion_requested_at)
  where deletion_requested_at is not null;
alter table public.assessment_attempts enable row level security;

-- The invite of each attempt with a deletion request, and the same guest's unused invites. They leave with it.
create view private.invites_awaiting_deletion as
select invite.id, attempt.id as attempt_id
from public.assessment_attempts attempt
join public.assessment_invites used on used.id = attempt.invite_id
join public.assessment_invites invite on invite.invitee_id = used.invitee_id
where attempt.deletion_requested_at is not null
  and (invite.id = used.id or (invite.started_at is null and invite.candidate_id is null));

create table private.attempt_takeovers (
  attempt_id uuid not null references public.assessment_attempts on delete cascade,
  writer integer not null,
  key_hash bytea not null,
  -- Made by the device for one takeover, so that repeating the call gives the same writer.
  claim text not null,
  primary key (attempt_id, writer),
  unique (key_hash, claim)
);
alter table private.attempt_takeovers enable row level security;

create table public.attempt_answers (
  attempt_id uuid not null references public.assessment_attempts on delete cascade,
  question_id text not null,
  -- For multiple choice, the chosen indexes in rising order: '0,2'.
  value text,
  -- The newest recording to have arrived. It stays until the one that audio_hash announces is here.
  audio_key text,
  audio_hash text,
  duration_sec numeric,
  is_answered boolean not null
    generated always as (coalesce(value ~ '\S', false) or audio_key is not null) stored,
  -- Includes a recording that was announced and is still uploading, which must not count as zero.
  is_scorable boolean not null
    generated always as (coalesce(value ~ '\S', false) or coalesce(audio_key, audio_hash) is not null) stored,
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
create index answers_by_overrider on public.attempt_answers (override_by) where override_by is not null;
alter table public.attempt_answers enable row level security;

create table public.late_answers (
  id uuid primary key default gen_random_uuid(),
  attempt_id uuid not null references public.assessment_attempts on delete cascade,
  question_id text not null,
  value text,
  audio_key text,
  audio_hash text,
  duration_sec numeric,
  -- 'superseded' came from a tab or device that another had taken over from.
  cause text not null default 'late' check (cause in ('late', 'superseded')),
  writer integer not null,
  revision integer not null,
  arrived_at timestamptz not null default now(),
  -- Null until the recruiter decides.
  accepted boolean
);
create index late_answers_by_question on public.late_answers (attempt_id, question_id);
alter table public.late_answers enable row level security;
