-- Each of these acts only on a request whose time to cancel has run out.

-- Every personal file sits in a folder named for its account or its attempt.
create function private.files_in(p_folders uuid[]) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_object_agg(bucket_id, names), '{}') from (
    select bucket_id, jsonb_agg(name) as names from (
      select bucket_id, name from unnest(p_folders) folder
      join storage.objects on name ~>=~ (folder || '/') and name ~<~ (folder || '0')
      limit 200
    ) batch group by bucket_id
  ) buckets
$$;

-- The account's id and those of its attempts. An attempt goes whether its taker leaves or the recruiter who set it.
create function private.ids_leaving_with(p_id uuid) returns uuid[]
language sql stable set search_path = '' as $$
  with due as (select id from public.users where id = p_id and private.purge_time(deletion_requested_at) <= now())
  select array(
    select id from due
    union all
    select attempt.id from due
    join public.assessment_invites invite on invite.candidate_id = due.id
    join public.assessment_attempts attempt on attempt.invite_id = invite.id
    union all
    select attempt.id from due
    join public.assessments assessment on assessment.recruiter_id = due.id
    join public.assessment_attempts attempt on attempt.assessment_id = assessment.id
  )
$$;

create function private.drop_tasks_of(p_attempt_ids uuid[]) returns void
language sql set search_path = '' as $$
  delete from private.tasks where input ->> 'attemptId' in (select unnest(p_attempt_ids)::text)
$$;

create function public.account_files_to_purge(p_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select private.files_in(private.ids_leaving_with(p_id))
$$;

create function public.purge_account(p_id uuid) returns void
language plpgsql security definer set search_path = '' set statement_timeout = '60s' as $$
declare
  address text;
begin
  select email into address from public.users
  where id = p_id and private.purge_time(deletion_requested_at) <= now() for update;
  if not found then return; end if;
  -- These name the person without a foreign key.
  perform private.drop_tasks_of(private.ids_leaving_with(p_id));
  delete from public.referrals where referred_email = address;
  delete from auth.flow_state where user_id = p_id;
  delete from auth.audit_log_entries where p_id::text in (payload ->> 'actor_id', payload #>> '{traits,user_id}');
  -- The cascade would lock these in scan order, and refresh_pool_entries locks them by id.
  perform from public.jobs where recruiter_id = p_id order by id for update;
  delete from auth.users where id = p_id;
end $$;

create function public.guest_files_to_purge(p_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select private.files_in(array(
    select id from public.assessment_attempts where id = p_id and private.purge_time(deletion_requested_at) <= now()
  ))
$$;

-- A personal invite stays, nameless and used, so that deletion does not buy a second attempt.
create function public.purge_guest(p_id uuid) returns void
language plpgsql set search_path = '' as $$
declare
  used_invite_id uuid;
begin
  select invite_id into used_invite_id from public.assessment_attempts
  where id = p_id and private.purge_time(deletion_requested_at) <= now() for update;
  if not found then return; end if;
  delete from public.assessment_invites
  where started_at is null and id in (select id from private.invites_awaiting_deletion where attempt_id = p_id);
  delete from public.assessment_attempts where id = p_id;
  perform private.drop_tasks_of(array[p_id]);
  delete from public.assessment_invites where id = used_invite_id and from_shared_link;
  update public.assessment_invites set guest_name = null, guest_email = null where id = used_invite_id;
end $$;
