create type public.interview_status as enum ('requested', 'inProgress', 'submitted');

create table public.interview_requests (
  id uuid primary key default gen_random_uuid(),
  application_id uuid not null references public.applications on delete cascade,
  questions text[] not null check (cardinality(questions) between 1 and 10 and private.each_fits(questions, 500)),
  due_at timestamptz not null,
  status public.interview_status not null default 'requested',
  submitted_at timestamptz,
  cancelled_at timestamptz,
  created_at timestamptz not null default now()
);
create index interview_requests_by_application on public.interview_requests (application_id);
create unique index one_open_interview_request on public.interview_requests (application_id)
  where status <> 'submitted' and cancelled_at is null;
alter table public.interview_requests enable row level security;

-- A row means that the question was shown. It outlasts the device's own count, so signing in again
-- or changing phones grants no new take or thinking time.
create table public.interview_takes (
  request_id uuid not null references public.interview_requests on delete cascade,
  question_index integer not null,
  started smallint not null,
  finished smallint not null,
  primary key (request_id, question_index),
  constraint takes_finish_after_starting check (finished between 0 and started)
);
alter table public.interview_takes enable row level security;
