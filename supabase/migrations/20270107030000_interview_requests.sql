create type public.interview_status as enum ('requested', 'inProgress', 'submitted');

create table public.interview_requests (
  id uuid primary key default gen_random_uuid(),
  application_id uuid not null references public.applications on delete cascade,
  questions text[] not null,
  due_at timestamptz not null,
  status public.interview_status not null default 'requested',
  submitted_at timestamptz,
  cancelled_at timestamptz,
  created_at timestamptz not null default now()
);
alter table public.interview_requests enable row level security;
