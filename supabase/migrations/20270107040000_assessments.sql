create type public.link_mode as enum ('open', 'invite', 'verified');
create type public.invite_status as enum ('sent', 'started', 'submitted', 'expired');

-- These tables hold answer keys and link tokens, so no client is granted them: functions do all the work.
create table public.assessments (
  id uuid primary key default gen_random_uuid(),
  job_id uuid not null references public.jobs on delete cascade,
  recruiter_id uuid not null references public.users on delete cascade,
  title text not null check (char_length(btrim(title)) between 3 and 120),
  time_limit_min integer not null check (time_limit_min between 5 and 180),
  mode public.link_mode not null,
  -- The shared link. It starts nothing while the mode is 'invite'.
  token text not null unique default private.new_token(),
  token_issued_at timestamptz not null default now(),
  -- Earlier shared links: they start nothing, but attempts begun from them go on.
  revoked_tokens text[] not null default '{}',
  question_set_id uuid not null,
  expires_at timestamptz not null,
  created_at timestamptz not null default now()
);
create index assessments_by_recruiter on public.assessments (recruiter_id, created_at desc);
create index assessments_by_job on public.assessments (job_id);
create index assessments_by_question_set on public.assessments (question_set_id);
create index assessments_by_revoked_token on public.assessments using gin (revoked_tokens);
alter table public.assessments enable row level security;

create function private.points_in(p_questions jsonb) returns integer
language sql immutable set search_path = '' as $$
  select sum((question ->> 'points')::integer)::integer from jsonb_array_elements(p_questions) question
$$;

-- An edit makes a new set, so a running attempt keeps the questions that it started with.
create table public.question_sets (
  id uuid primary key default gen_random_uuid(),
  assessment_id uuid not null references public.assessments on delete cascade,
  questions jsonb not null check (jsonb_array_length(questions) between 1 and 50),
  question_count integer generated always as (jsonb_array_length(questions)) stored,
  total_points integer generated always as (private.points_in(questions)) stored
);
create index question_sets_by_assessment on public.question_sets (assessment_id);
alter table public.question_sets enable row level security;
alter table public.assessments
  add foreign key (question_set_id) references public.question_sets deferrable initially deferred;

create table public.assessment_invites (
  id uuid primary key default gen_random_uuid(),
  assessment_id uuid not null references public.assessments on delete cascade,
  token text not null unique default private.new_token(),
  -- True for the row that a guest gets on starting from a shared link.
  from_shared_link boolean not null default false,
  -- Shared by an invite and those that invite_again derived from it.
  invitee_id uuid not null default gen_random_uuid(),
  candidate_id uuid references public.users on delete cascade,
  application_id uuid references public.applications on delete cascade,
  guest_name text check (char_length(guest_name) <= 80),
  guest_email text check (char_length(guest_email) <= 254),
  -- 'expired' is never stored, so a later closing time revives the invite: see private.invite_status.
  status public.invite_status not null default 'sent',
  extra_minutes integer not null default 0 check (extra_minutes between 0 and 180),
  started_at timestamptz,
  revoked_at timestamptz,
  created_at timestamptz not null default now()
);
create index invites_by_assessment on public.assessment_invites (assessment_id, guest_email);
create index invites_by_invitee on public.assessment_invites (invitee_id);
create index invites_by_candidate on public.assessment_invites (candidate_id);
create index invites_by_application on public.assessment_invites (application_id);
alter table public.assessment_invites enable row level security;

create function private.invite_status(p_invite public.assessment_invites, p_expires_at timestamptz)
returns public.invite_status language sql stable set search_path = '' as $$
  select case
    when p_invite.status = 'sent' and (p_invite.revoked_at is not null or p_expires_at <= now()) then 'expired'
    else p_invite.status
  end
$$;

-- What a link's token leads to, and whether it may start an attempt. An unknown token gives no row.
create function private.find_link(p_token text)
returns table (assessment_id uuid, invite_id uuid, is_open boolean)
language plpgsql stable rows 1 set search_path = '' as $$
begin
  return query
  select assessment.id, link.invite_id,
    link.is_live and assessment.expires_at > now() and recruiter.deletion_requested_at is null
  from (
    select shared.id, null::uuid, shared.mode <> 'invite'
    from public.assessments shared where shared.token = p_token
    union all
    select invite.assessment_id, invite.id, invite.revoked_at is null
    from public.assessment_invites invite where invite.token = p_token
    union all
    select revoked.id, null, false
    from public.assessments revoked where revoked.revoked_tokens @> array[p_token]
    limit 1
  ) link (assessment_id, invite_id, is_live)
  join public.assessments assessment on assessment.id = link.assessment_id
  join public.users recruiter on recruiter.id = assessment.recruiter_id;
end $$;
