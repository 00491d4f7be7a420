-- Invites as their recruiter sees them. A person who asked for deletion is left out.
create view private.visible_invites as
select invite.id, invite.assessment_id, invite.token, invite.from_shared_link, invite.candidate_id,
  invite.application_id, invite.extra_minutes, invite.revoked_at, invite.created_at,
  coalesce(candidate.name, invite.guest_name) as name,
  coalesce(candidate.email, invite.guest_email) as email,
  private.invite_status(invite, assessment.expires_at) as status,
  attempt.id as attempt_id
from public.assessment_invites invite
join public.assessments assessment on assessment.id = invite.assessment_id
left join public.users candidate on candidate.id = invite.candidate_id
left join public.assessment_attempts attempt on attempt.invite_id = invite.id
where candidate.deletion_requested_at is null and invite.id not in (select id from private.invites_awaiting_deletion);

create function private.refuse_if_awaiting_deletion(p_invite_id uuid) returns void
language sql set search_path = '' as $$
  select private.refuse(409, 'deletion_requested', 'This person has asked for their data to be deleted.')
  from private.invites_awaiting_deletion where id = p_invite_id
$$;

-- Locked, so that a Start at the same moment comes wholly before or wholly after the change.
create function private.lock_own_invite(p_id uuid) returns public.assessment_invites
language plpgsql set search_path = '' as $$
declare
  caller constant uuid := private.require_caller('recruiter');
  invite public.assessment_invites;
begin
  select own.* into invite from public.assessment_invites own
  join public.assessments assessment on assessment.id = own.assessment_id
  where own.id = p_id and assessment.recruiter_id = caller
    and exists (select from private.visible_invites where id = p_id)
  for update of own;
  if not found then
    perform private.refuse(404, 'not_found', 'This invite was not found.');
  end if;
  return invite;
end $$;

create function private.check_extra_minutes(p_minutes integer) returns void
language sql set search_path = '' as $$
  select private.refuse(400, 'bad_extra_time', 'Extra time must be 0 to 180 minutes.')
  where coalesce(p_minutes, -1) not between 0 and 180
$$;

-- One call invites at a time, so two at once cannot both find a person missing.
create function private.begin_inviting(p_assessment_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  if (private.own_assessment(p_assessment_id)).expires_at <= now() then
    perform private.refuse(409, 'closed', 'This assessment has closed. Give it a later closing time first.');
  end if;
  perform pg_advisory_xact_lock(hashtext('inviting'), hashtext(p_assessment_id::text));
end $$;

-- Whoever already holds an invite keeps it, so pasting a list twice gives nobody a second attempt.
create function public.invite_guests(p_assessment_id uuid, p_people jsonb, p_extra_minutes integer default 0)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  emails text[];
  names text[];
  wrong text;
  created integer;
begin
  perform private.begin_inviting(p_assessment_id);
  perform private.check_extra_minutes(p_extra_minutes);
  if not private.is_list_sized(p_people, 1, 500) then
    perform private.refuse(400, 'bad_people', 'Invite 1 to 500 people at a time.');
  end if;
  select array_agg(lower(btrim(coalesce(person ->> 'email', '')))), array_agg(nullif(btrim(person ->> 'name'), ''))
  into emails, names from jsonb_array_elements(p_people) person;
  select case when char_length(name) > 80 then format('The name for %s is over 80 characters.', left(email, 80))
    else format('“%s” is not an e-mail address.', left(email, 80)) end
  into wrong from unnest(emails, names) person (email, name)
  where char_length(name) > 80 or not private.is_email(email)
  limit 1;
  if found then
    perform private.refuse(400, 'bad_people', wrong);
  end if;

  insert into public.assessment_invites (assessment_id, guest_name, guest_email, extra_minutes)
  select p_assessment_id, max(name), email, p_extra_minutes from unnest(emails, names) person (email, name)
  where email not in (
    select coalesce(candidate.email, existing.guest_email, '') from public.assessment_invites existing
    left join public.users candidate on candidate.id = existing.candidate_id
    where existing.assessment_id = p_assessment_id and not existing.from_shared_link and existing.revoked_at is null
  )
  group by email;
  get diagnostics created = row_count;
  return jsonb_build_object('created', created, 'invites', (
    select coalesce(jsonb_agg(invite order by array_position(emails, invite.email)), '[]')
    from private.visible_invites invite
    where assessment_id = p_assessment_id and email = any (emails) and not from_shared_link and revoked_at is null
  ));
end $$;

-- A fresh link and a fresh attempt for the same person, unless they still hold an unused one.
create function public.invite_again(p_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  earlier constant public.assessment_invites := private.lock_own_invite(p_id);
  fresh_id uuid;
begin
  perform private.begin_inviting(earlier.assessment_id);
  if exists (select from public.applications where id = earlier.application_id and stage = 'Rejected') then
    perform private.refuse(409, 'rejected', 'This applicant was rejected. Move them back a stage first.');
  end if;
  select id into fresh_id from public.assessment_invites
  where assessment_id = earlier.assessment_id and status = 'sent' and revoked_at is null
    and (candidate_id = earlier.candidate_id or guest_email = earlier.guest_email);
  if not found then
    insert into public.assessment_invites
      (assessment_id, invitee_id, candidate_id, application_id, guest_name, guest_email, extra_minutes)
    values (
      earlier.assessment_id, earlier.invitee_id, earlier.candidate_id, earlier.application_id,
      earlier.guest_name, earlier.guest_email, earlier.extra_minutes
    )
    returning id into fresh_id;
  end if;
  perform private.refuse_if_awaiting_deletion(fresh_id);
  return (select to_jsonb(invite) from private.visible_invites invite where id = fresh_id);
end $$;

create function public.set_extra_time(p_id uuid, p_minutes integer) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if (private.lock_own_invite(p_id)).status <> 'sent' then
    perform private.refuse(409, 'already_started', 'They have already started. Add time to their attempt instead.');
  end if;
  perform private.check_extra_minutes(p_minutes);
  update public.assessment_invites set extra_minutes = p_minutes where id = p_id;
end $$;

create function public.revoke_invite(p_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_own_invite(p_id);
  update public.assessment_invites set revoked_at = coalesce(revoked_at, now()) where id = p_id;
end $$;

grant execute on function public.invite_guests, public.invite_again, public.set_extra_time, public.revoke_invite
to authenticated;
