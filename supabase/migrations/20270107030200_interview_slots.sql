create type public.slot_type as enum ('live', 'recorded');
create type public.slot_status as enum ('scheduled', 'cancelled', 'done');

-- No client reaches this table: each side reads its own view of it, through functions.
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
  status_changed_at timestamptz not null default now(),
  -- Calendar apps replace an imported event when its file has a higher number.
  revision integer not null default 0,
  created_at timestamptz not null default now()
);
create index interview_slots_by_recruiter on public.interview_slots (recruiter_id, starts_at);
create index interview_slots_by_application on public.interview_slots (application_id);
alter table public.interview_slots enable row level security;

create function private.check_slot() returns trigger
language plpgsql set search_path = '' as $$
declare
  problem text := case
    when not isfinite(new.starts_at) then 'Choose when the interview starts.'
    when new.duration_min not between 5 and 480 then 'An interview lasts 5 to 480 minutes.'
    when new.type = 'live' and new.place !~ '\S' then 'A live interview needs a place or a meeting link.'
    when char_length(new.place) > 1000 then 'The place can have at most 1,000 characters.'
    when char_length(new.notes) > 2000 then 'The notes can have at most 2,000 characters.'
  end;
begin
  if problem is not null then perform private.refuse(400, 'bad_slot', problem); end if;
  if (new.type, new.starts_at, new.duration_min, new.place, new.status)
    <> (old.type, old.starts_at, old.duration_min, old.place, old.status) then
    new.revision := old.revision + 1;
  end if;
  if new.status <> old.status then new.status_changed_at := now(); end if;
  return new;
end $$;
create trigger check_slot before insert or update on public.interview_slots
  for each row execute function private.check_slot();

create view private.recruiter_slots as
select slot.id, slot.recruiter_id, slot.application_id, slot.starts_at,
  slot.starts_at + make_interval(mins => slot.duration_min) as ends_at, slot.status,
  (
    select jsonb_build_object(
      'id', slot.id, 'applicationId', slot.application_id, 'candidateName', candidate.name,
      'candidateEmail', candidate.email, 'jobTitle', (select title from public.jobs where id = application.job_id),
      'type', slot.type, 'startsAt', slot.starts_at, 'durationMin', slot.duration_min, 'place', slot.place,
      'notes', slot.notes, 'status', slot.status, 'revision', slot.revision, 'stage', application.stage)
    from public.applications application join public.users candidate on candidate.id = application.candidate_id
    where application.id = slot.application_id
  ) as card
from public.interview_slots slot
where slot.application_id not in (
  select application.id
  from public.users leaver join public.applications application on application.candidate_id = leaver.id
  where leaver.deletion_requested_at is not null
);

create view private.candidate_slots as
select slot.id, application.candidate_id, slot.application_id, slot.starts_at,
  slot.starts_at + make_interval(mins => slot.duration_min) as ends_at, slot.status,
  jsonb_build_object(
    'id', slot.id, 'applicationId', slot.application_id, 'jobTitle', job.title,
    'employerName', recruiter.employer_name, 'type', slot.type, 'startsAt', slot.starts_at,
    'durationMin', slot.duration_min, 'place', slot.place, 'status', slot.status, 'revision', slot.revision,
    'statusChangedAt', slot.status_changed_at
  ) as card
from public.interview_slots slot
join public.applications application on application.id = slot.application_id
join public.jobs job on job.id = application.job_id
join public.users recruiter on recruiter.id = slot.recruiter_id
where recruiter.deletion_requested_at is null;
