create type public.slot_type as enum ('live', 'recorded');
create type public.slot_status as enum ('scheduled', 'cancelled', 'done');

create table public.interview_slots (
  id uuid primary key default gen_random_uuid(),
  recruiter_id uuid not null references public.users on delete cascade,
  application_id uuid not null references public.applications on delete cascade,
  type public.slot_type not null,
  starts_at timestamptz not null,
  duration_min integer not null,
  place text not null default '',
  notes text not null default '',
  status public.slot_status not null default 'scheduled',
  created_at timestamptz not null default now()
);
alter table public.interview_slots enable row level security;
