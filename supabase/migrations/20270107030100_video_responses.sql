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
  created_at timestamptz not null default now(),
  constraint one_answer_to_a_question unique (request_id, question_index),
  constraint only_answers_have_a_question
    check (num_nonnulls(request_id, question_index) = case kind when 'interview' then 2 else 0 end)
);
create index video_responses_by_owner on public.video_responses (owner_id);
-- Nothing is granted: the analysis is for the recruiter, who reads it through a function.
alter table public.video_responses enable row level security;
