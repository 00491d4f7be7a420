create type public.link_mode as enum ('open', 'invite', 'verified');
create type public.invite_status as enum ('sent', 'started', 'submitted', 'expired');

create table public.assessments (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references public.jobs on delete cascade,
  recruiter_id uuid not null references public.users on delete cascade,
  title text not null check (char_length(btrim(title)) between 3 and 120),
  time_limit_min integer not null check (time_limit_min between 5 and 180),
  mode public.link_mode not null,
  -- The shared link. It opens nothing while the mode is 'invite'.
  token text not null unique default private.new_token(),
  question_set_id uuid not null,
  expires_at timestamptz not null,
  created_at timestamptz not null default now()
);
alter table public.assessments enable row level security;

-- An edit makes a new set, so a running attempt keeps the questions that it started with.
create table public.question_sets (
  id uuid primary key default gen_random_uuid(),
  assessment_id uuid not null references public.assessments on delete cascade,
  questions jsonb not null check (jsonb_array_length(questions) between 1 and 50)
);
alter table public.question_sets enable row level security;
alter table public.assessments
  add foreign key (question_set_id) references public.question_sets deferrable initially deferred;

create table public.assessment_invites (
  id uuid primary key default gen_random_uuid(),
  assessment_id uuid not null references public.assessments on delete cascade,
  token text not null unique default private.new_token(),
  -- True for the row that a guest gets on starting from a shared link.
  from_shared_link boolean not null default false,
  candidate_id uuid references public.users on delete cascade,
  application_id uuid references public.applications on delete cascade,
  guest_name text,
  guest_email text,
  status public.invite_status not null default 'sent',
  extra_minutes integer not null default 0,
  started_at timestamptz,
  revoked_at timestamptz,
  created_at timestamptz not null default now()
);
alter table public.assessment_invites enable row level security;
