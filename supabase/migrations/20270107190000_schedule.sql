create table private.worker_heartbeat (
  is_the_row boolean primary key default true check (is_the_row),
  beat_at timestamptz
);
insert into private.worker_heartbeat default values;
alter table private.worker_heartbeat enable row level security;

create function public.sweep() returns integer
language plpgsql set search_path = '' as $$
declare
  closed constant integer := public.close_overdue_attempts();
begin
  update private.worker_heartbeat set beat_at = now() where is_the_row;
  return closed;
end $$;

-- An idle project's worker is still woken now and then, so that a broken schedule shows.
create function private.worker_is_needed() returns boolean
language sql stable set search_path = '' as $$
  select exists (select from public.assessment_attempts where submitted_at is null and deadline < now())
    or exists (select from private.tasks where run_after <= now())
    or not exists (select from private.worker_heartbeat where beat_at > now() - interval '10 minutes')
$$;

create function private.wake_worker() returns void
language plpgsql set search_path = '' as $$
begin
  if not private.worker_is_needed() then return; end if;
  perform net.http_post(
    url => address.decrypted_secret,
    body => '{"action": "tick"}'::jsonb,
    headers => jsonb_build_object('Content-Type', 'application/json', 'x-worker-secret', secret.decrypted_secret)
  )
  from vault.decrypted_secrets address, vault.decrypted_secrets secret
  where address.name = 'worker_url' and secret.name = 'worker_secret';
end $$;

-- Called by the deploy command.
create function public.connect_worker(p_project_url text, p_secret text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  delete from vault.secrets where name in ('worker_url', 'worker_secret');
  perform vault.create_secret(p_project_url || '/functions/v1/worker', 'worker_url');
  perform vault.create_secret(p_secret, 'worker_secret');
  update private.worker_heartbeat set beat_at = null where is_the_row;
end $$;

create function public.worker_health() returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'secondsSinceSweep', (select extract(epoch from now() - beat_at) from private.worker_heartbeat),
    'stuckFunctions', array(
      select distinct function_name from private.tasks where tries > 5 or run_after < now() - interval '1 hour'
    )
  )
$$;

-- Where there is no pg_cron, something else must call the worker.
do $$
begin
  if current_setting('cron.database_name', true) is null then return; end if;
  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;
  perform cron.schedule('wake-worker', '2 seconds', 'select private.wake_worker()');
  perform cron.schedule('close-overdue-attempts', '30 seconds', 'select public.close_overdue_attempts()');
  perform cron.schedule('trim-cron-log', '17 * * * *',
    $job$ delete from cron.job_run_details where end_time < now() - interval '6 hours' $job$);
end $$;
