-- How many of the pool's entries each job has at each stage, so that no screen has to count them.
create table private.stage_counts (
  job_id uuid not null references public.jobs on delete cascade,
  stage public.stage not null,
  total integer not null,
  primary key (job_id, stage)
);
alter table private.stage_counts enable row level security;

create function private.count_pool_changes() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  changes private.stage_counts[] := '{}';
begin
  if tg_op <> 'DELETE' then
    changes := array(select (job_id, stage, 1)::private.stage_counts from added);
  end if;
  if tg_op <> 'INSERT' then
    changes := changes || array(select (job_id, stage, -1)::private.stage_counts from removed);
  end if;
  -- Always in one order, or two opposite moves would wait for each other. A job being deleted is skipped.
  insert into private.stage_counts as counted
  select change.job_id, change.stage, sum(change.total)
  from unnest(changes) change join public.jobs job on job.id = change.job_id
  group by change.job_id, change.stage order by change.job_id, change.stage
  on conflict (job_id, stage) do update set total = counted.total + excluded.total;
  return null;
end $$;
create trigger count_added_entries after insert on private.pool_entries
  referencing new table as added for each statement execute function private.count_pool_changes();
create trigger count_moved_entries after update on private.pool_entries
  referencing old table as removed new table as added for each statement execute function private.count_pool_changes();
create trigger count_removed_entries after delete on private.pool_entries
  referencing old table as removed for each statement execute function private.count_pool_changes();
