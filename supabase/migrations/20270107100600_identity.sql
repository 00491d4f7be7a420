create function private.schedule_photo_expiry(p_attempt_id uuid) returns void
language sql set search_path = '' as $$
  select private.enqueue_task(
    'guest', jsonb_build_object('action', 'expirePhotos', 'attemptId', attempt_id), p_run_after => photos_expire_at
  )
  from private.identity_checks where attempt_id = p_attempt_id and consented_at is not null
$$;

-- Expiry is set before any photo is stored, so none outlives a call that dies half way.
create function private.record_identity_choice(p_attempt_id uuid, p_choice text) returns void
language sql set search_path = '' as $$
  insert into private.identity_checks (attempt_id, consented_at, finding)
  values (
    p_attempt_id,
    case when p_choice = 'consented' then now() end,
    case p_choice when 'consented' then 'awaiting_photos' when 'no_camera' then 'no_camera'
      else 'declined' end::public.identity_finding
  );
  select private.schedule_photo_expiry(p_attempt_id);
$$;

-- Before the file is stored. A photo is not wanted when one of its kind is here, or it could miss the deletion.
create function public.guest_announce_photo(p_token text, p_key text, p_kind text) returns jsonb
language plpgsql set search_path = '' as $$
declare
  hold constant private.guest_hold := private.hold_attempt(p_token, p_key);
  checked private.identity_checks;
begin
  select * into checked from private.identity_checks where attempt_id = (hold.attempt).id;
  if checked.consented_at is null then
    perform private.refuse(403, 'no_consent', 'Photos are taken only with your consent to the face check.');
  end if;
  return jsonb_build_object(
    'sync', private.sync_reply(hold.attempt, hold.writer),
    'attemptId', checked.attempt_id,
    'isWanted', not checked.photo_keys ? p_kind and checked.photos_expire_at > now() + interval '10 minutes'
  );
end $$;

create function public.attach_identity_photo(p_attempt_id uuid, p_kind text, p_photo_key text) returns void
language plpgsql set search_path = '' as $$
begin
  update private.identity_checks set photo_keys = photo_keys || jsonb_build_object(p_kind, p_photo_key)
  where attempt_id = p_attempt_id;
  update private.identity_checks set finding = 'checking'
  where attempt_id = p_attempt_id and finding = 'awaiting_photos' and photo_keys ?& '{id,selfie}';
  if found then
    perform private.enqueue_task('face-check', jsonb_build_object('action', 'compare', 'attemptId', p_attempt_id),
      p_on_give_up => 'private.give_up_face_check');
  end if;
end $$;

create function public.identity_photo_keys(p_attempt_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(
    (select photo_keys from private.identity_checks where attempt_id = p_attempt_id and photos_expire_at > now()), '{}'
  )
$$;

-- Only a clear match leaves review, and never over a recruiter's decision.
create function public.record_face_finding(p_attempt_id uuid, p_finding public.identity_finding) returns void
language sql set search_path = '' as $$
  select private.lock_attempt(p_attempt_id);
  with recorded as (
    update private.identity_checks set finding = p_finding
    where attempt_id = p_attempt_id and finding = 'checking' returning finding, decided_at
  )
  update public.assessment_attempts set identity_check = 'passed'
  from recorded where id = p_attempt_id and recorded.finding = 'match' and recorded.decided_at is null;
$$;

create function private.give_up_face_check(p_input jsonb) returns void
language sql set search_path = '' as $$
  select public.record_face_finding((p_input ->> 'attemptId')::uuid, 'unavailable')
$$;

create function private.require_identity_check(p_attempt_id uuid) returns private.identity_checks
language plpgsql stable set search_path = '' as $$
declare
  checked private.identity_checks;
begin
  perform private.require_caller('recruiter');
  select * into checked from private.identity_checks
  where attempt_id = p_attempt_id and private.caller_reviews_attempt(p_attempt_id);
  if not found then
    perform private.refuse(404, 'not_found', 'This identity check is no longer available.');
  end if;
  return checked;
end $$;

create function private.can_decide_identity(p_check private.identity_checks) returns boolean
language sql stable set search_path = '' as $$
  select p_check.decided_at is null or p_check.photos_expire_at > now()
$$;

create function public.read_identity_check(p_attempt_id uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select to_jsonb(checked) || jsonb_build_object(
    'status', (select identity_check from public.assessment_attempts where id = p_attempt_id),
    'photo_keys', public.identity_photo_keys(p_attempt_id),
    'photos_expired', checked.photos_expire_at <= now() and checked.photo_keys <> '{}',
    'can_decide', private.can_decide_identity(checked)
  )
  from private.require_identity_check(p_attempt_id) checked
$$;

-- The first decision starts the photos' last 7 days, within which it can be changed.
create function public.decide_identity(p_attempt_id uuid, p_is_same_person boolean) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if not private.can_decide_identity(private.require_identity_check(p_attempt_id)) then
    perform private.refuse(409, 'decision_final', 'The time for changing this decision has passed.');
  elsif p_is_same_person is null then
    perform private.refuse(400, 'bad_input', 'Say whether the check passed or failed.');
  end if;
  update public.assessment_attempts
  set identity_check = case when p_is_same_person then 'passed' else 'failed' end::public.identity_check
  where id = p_attempt_id;
  update private.identity_checks
  set decided_at = now(), photos_expire_at = least(photos_expire_at, now() + interval '7 days')
  where attempt_id = p_attempt_id;
  perform private.schedule_photo_expiry(p_attempt_id);
end $$;
grant execute on function public.read_identity_check, public.decide_identity to authenticated;
