-- Each task is one call to an Edge Function, so each has a CPU and memory allowance of its own.
create table private.tasks (
  id bigint generated always as identity primary key,
  function_name text not null,
  input jsonb not null,
  owner_id uuid references public.users on delete cascade,
  -- An SQL function of (input jsonb), run after the last try. Without one, the task is tried for ever.
  on_give_up text,
  tries integer not null default 0,
  run_after timestamptz not null default now(),
  lease uuid,
  unique (function_name, input)
);
create index tasks_by_due_time on private.tasks (function_name, run_after);
create index tasks_by_owner on private.tasks (owner_id);
alter table private.tasks enable row level security;

create function private.enqueue_task(
  p_function_name text, p_input jsonb, p_owner_id uuid default null,
  p_on_give_up text default null, p_run_after timestamptz default now()
) returns void language sql set search_path = '' as $$
  insert into private.tasks (function_name, input, owner_id, on_give_up, run_after)
  values (p_function_name, p_input, p_owner_id, p_on_give_up, p_run_after)
  on conflict (function_name, input) do update set tries = 0, lease = null, run_after = excluded.run_after
$$;

create function private.give_up_spent_tasks() returns void
language plpgsql set search_path = '' as $$
declare
  max_tries constant integer := 3;
  spent private.tasks;
begin
  for spent in
    delete from private.tasks
    where on_give_up is not null and tries >= max_tries and (lease is null or run_after <= now())
    returning *
  loop
    execute format('select %s($1)', spent.on_give_up::regproc) using spent.input;
  end loop;
end $$;

-- A lease pushes run_after ahead, so the task of a killed function comes round again by itself.
-- Each function has its own few places, so that a backlog of one kind holds up no other.
create function public.lease_tasks() returns jsonb
language plpgsql set search_path = '' as $$
declare
  places_per_function constant integer := 4;
  lease_length constant interval := '160 seconds';
  leased jsonb;
begin
  perform pg_advisory_xact_lock(hashtext('lease_tasks'));
  perform private.give_up_spent_tasks();
  with backlog as (
    select function_name, count(*) filter (where lease is not null and run_after > now()) as running
    from private.tasks group by function_name
  ), taken as (
    update private.tasks set tries = tries + 1, lease = gen_random_uuid(), run_after = now() + lease_length
    where id in (
      select due.id from backlog, lateral (
        select id from private.tasks
        where function_name = backlog.function_name and run_after <= now()
        order by run_after limit greatest(places_per_function - backlog.running, 0)
        for update skip locked
      ) due
    )
    returning id, lease, function_name, input
  )
  select coalesce(jsonb_agg(taken), '[]') into leased from taken;
  return jsonb_build_object('tasks', leased);
end $$;

create function public.finish_task(p_id bigint, p_lease uuid) returns void
language sql set search_path = '' as $$
  delete from private.tasks where id = p_id and lease = p_lease
$$;

-- A wait that the task asked for costs it no try; a failure backs off, up to an hour.
create function public.postpone_task(p_id bigint, p_lease uuid, p_wait_sec integer default null) returns void
language sql set search_path = '' as $$
  update private.tasks set
    lease = null,
    tries = tries - (p_wait_sec is not null)::integer,
    run_after = now() + make_interval(secs => coalesce(p_wait_sec, least(2 ^ least(tries, 12), 3600)))
  where id = p_id and lease = p_lease
$$;
