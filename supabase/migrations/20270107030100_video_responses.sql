create type public.video_kind as enum ('intro', 'interview');
create type public.analysis_status as enum ('pending', 'done', 'failed');

create table public.video_responses (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references public.users on delete cascade,
  kind public.video_kind not null,
  request_id uuid references public.interview_requests on delete cascade,
  question_index integer,
  media_key text not null unique,
  duration_sec numeric not null,
  was_interrupted boolean not null default false,
  analysis jsonb,
  analysis_status public.analysis_status not null default 'pending',
  analysis_error text,
  created_at timestamptz not null default now()
);
alter table public.video_responses enable row level security;
