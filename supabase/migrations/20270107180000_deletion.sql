create function private.purge_time(p_requested_at timestamptz) returns timestamptz
language sql stable set search_path = '' as $$
  select p_requested_at + interval '7 days'
$$;

-- Keeps a purge task in step with a row's request. The trigger's argument names the purge function's action.
create function private.schedule_purge() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  task constant jsonb := jsonb_build_object('action', tg_argv[0], 'id', new.id);
begin
  if new.deletion_requested_at is not null then
    perform private.enqueue_task('purge', task, p_run_after => private.purge_time(new.deletion_requested_at));
  elsif private.purge_time(old.deletion_requested_at) <= now() then
    perform private.refuse(409, 'purge_begun', 'The 7 days have passed, and your data is being deleted.');
  else
    delete from private.tasks where function_name = 'purge' and input = task;
  end if;
  return null;
end $$;

create trigger schedule_purge after update of deletion_requested_at on public.users
  for each row when (old.deletion_requested_at is distinct from new.deletion_requested_at)
  execute function private.schedule_purge('account');
create trigger schedule_purge after update of deletion_requested_at on public.assessment_attempts
  for each row when (old.deletion_requested_at is distinct from new.deletion_requested_at)
  execute function private.schedule_purge('guest');

-- Personal invites to the account's address are linked to it, so that they are hidden and purged with it.
create function public.request_account_deletion() returns void
language sql security definer set search_path = '' as $$
  update public.assessment_invites set candidate_id = users.id from public.users
  where users.id = auth.uid() and guest_email = users.email and candidate_id is null and not from_shared_link;
  update public.users set deletion_requested_at = now() where id = auth.uid() and deletion_requested_at is null;
$$;

create function public.cancel_account_deletion() returns jsonb
language sql security definer set search_path = '' as $$
  -- The account before its invites, as the purge locks them.
  select from public.users where id = auth.uid() for no key update;
  update public.assessment_invites set candidate_id = null where candidate_id = auth.uid() and application_id is null;
  update public.users set deletion_requested_at = null where id = auth.uid() returning to_jsonb(users);
$$;

grant execute on function public.request_account_deletion, public.cancel_account_deletion to authenticated;
