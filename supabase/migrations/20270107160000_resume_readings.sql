-- Each resume is read once, at upload, so that ranking opens no file.
create table private.resume_readings (
  resume_key text primary key,
  owner_id uuid not null references public.users on delete cascade,
  status public.analysis_status not null default 'pending',
  error text,
  skills text[] not null default '{}',
  experience_years numeric,
  education_level public.education_level,
  -- Without name, contact details, address or age.
  text text not null default '',
  read_at timestamptz
);
create index resume_readings_by_owner on private.resume_readings (owner_id);
alter table private.resume_readings enable row level security;

create function private.fail_resume_reading(p_input jsonb) returns void
language sql set search_path = '' as $$
  update private.resume_readings set status = 'failed', error = 'This resume could not be read.', read_at = now()
  where resume_key = p_input ->> 'resumeKey' and status = 'pending'
$$;

create function private.queue_resume_reading() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.resume_readings reading
  where owner_id = new.user_id and resume_key is distinct from new.resume_key
    and not exists (select from public.applications where resume_key = reading.resume_key);
  if new.resume_key is not null then
    insert into private.resume_readings (resume_key, owner_id) values (new.resume_key, new.user_id)
    on conflict (resume_key) do nothing;
    perform private.enqueue_task(
      'documents', jsonb_build_object('action', 'readResume', 'resumeKey', new.resume_key),
      new.user_id, 'private.fail_resume_reading'
    );
  end if;
  return null;
end $$;

create trigger read_each_new_resume after update of resume_key on public.candidate_profiles
  for each row when (old.resume_key is distinct from new.resume_key)
  execute function private.queue_resume_reading();

-- The owner's name, which the reading must leave out, or null when there is nothing left to read.
create function public.unread_resume(p_resume_key text) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object('ownerName', users.name)
  from private.resume_readings reading join public.users on users.id = reading.owner_id
  where resume_key = p_resume_key and status = 'pending'
$$;

create function public.save_resume_reading(p_resume_key text, p_reading jsonb) returns void
language sql set search_path = '' as $$
  update private.resume_readings set
    status = (case when given.error is null then 'done' else 'failed' end)::public.analysis_status,
    error = given.error,
    skills = coalesce(given.skills, '{}'),
    experience_years = given."experienceYears",
    education_level = given."educationLevel",
    text = coalesce(given.text, ''),
    read_at = now()
  from jsonb_to_record(p_reading) as given (
    error text, skills text[], "experienceYears" numeric, "educationLevel" public.education_level, text text
  )
  where resume_key = p_resume_key
$$;
