-- A device's hold on an attempt.
create type private.guest_hold as (attempt public.assessment_attempts, writer integer);

create function private.guest_key_hash(p_token text, p_key text) returns bytea
language plpgsql immutable set search_path = '' as $$
begin
  return sha256(convert_to(p_token || ':' || p_key, 'utf8'));
end $$;

-- Everything that a guest does to an attempt starts here, so it happens in turn and after the deadline's check.
create function private.lock_attempt(p_attempt_id uuid) returns public.assessment_attempts
language plpgsql set search_path = '' as $$
declare
  attempt public.assessment_attempts;
begin
  select * into attempt from public.assessment_attempts where id = p_attempt_id for no key update;
  if attempt.submitted_at is null and attempt.deadline < now() then
    perform public.close_overdue_attempts(p_attempt_id => p_attempt_id);
    select * into attempt from public.assessment_attempts where id = p_attempt_id;
  end if;
  return attempt;
end $$;

-- A key acts only as a writer that it was given; with none named, as its newest.
create function private.hold_attempt(p_token text, p_key text, p_writer integer default null)
returns private.guest_hold language plpgsql set search_path = '' as $$
declare
  hash constant bytea := private.guest_key_hash(p_token, p_key);
  held record;
begin
  select * into held from (
    select id as attempt_id, 1 as writer from public.assessment_attempts where key_hash = hash
    union all
    select attempt_id, writer from private.attempt_takeovers where key_hash = hash
  ) writers
  where p_writer is null or writer = p_writer order by writer desc limit 1;
  if not found then
    perform private.refuse(404, 'unknown_attempt', 'We cannot find this attempt. It may have been deleted.');
  end if;
  return (private.lock_attempt(held.attempt_id), held.writer)::private.guest_hold;
end $$;

create function private.invite_from_shared_link(p_assessment public.assessments, p_name text, p_email text)
returns uuid language plpgsql set search_path = '' as $$
declare
  max_starts constant integer := 10000;
  max_starts_a_minute constant integer := 1000;
  email constant text := lower(btrim(p_email));
  starts record;
  invite_id uuid;
begin
  if not private.is_email(email) then
    perform private.refuse(400, 'bad_input', 'Enter an e-mail address such as name@example.com.');
  end if;
  select count(*) as in_all, count(*) filter (where started_at > now() - interval '1 minute') as lately
  into starts from public.assessment_invites
  where assessment_id = p_assessment.id and from_shared_link and created_at >= p_assessment.token_issued_at;
  if starts.in_all >= max_starts then
    perform private.refuse(403, 'link_full', 'This link has reached its limit of 10,000 people. Ask for a new one.');
  elsif starts.lately >= max_starts_a_minute then
    perform private.refuse(429, 'too_many_starts', 'Over 1,000 people started in the last minute. Try again shortly.');
  end if;
  insert into public.assessment_invites (assessment_id, from_shared_link, guest_name, guest_email)
  values (p_assessment.id, true, p_name, email) returning id into invite_id;
  return invite_id;
end $$;

create function public.guest_start(
  p_token text, p_key text, p_name text, p_email text default null, p_identity text default null
) returns jsonb language plpgsql set search_path = '' as $$
declare
  hash constant bytea := private.guest_key_hash(p_token, p_key);
  typed_name constant text := btrim(regexp_replace(p_name, '\s+', ' ', 'g'));
  link private.guest_link;
  assessment public.assessments;
  invite uuid;
  attempt public.assessment_attempts;
begin
  -- Starts on one link take turns, so each sees the attempts and the count that the last one left.
  perform pg_advisory_xact_lock(hashtextextended(p_token, 0));
  if exists (select from public.assessment_attempts where key_hash = hash) then
    return public.guest_resume(p_token, p_key, 1);
  end if;

  -- Waits for a concurrent revocation or change of extra time.
  perform from public.assessment_invites where token = p_token and started_at is null for no key update;
  link := private.find_guest_link(p_token);
  assessment := link.assessment;
  if link.state <> 'ready' then
    perform private.refuse_guest_link(link.state);
  elsif char_length(typed_name) not between 1 and 80 then
    perform private.refuse(400, 'bad_input', 'Enter your name, in at most 80 characters.');
  end if;

  invite := coalesce((link.invite).id, private.invite_from_shared_link(assessment, typed_name, p_email));
  update public.assessment_invites set status = 'started', started_at = now(), guest_name = typed_name
  where id = invite;
  insert into public.assessment_attempts
    (invite_id, assessment_id, question_set_id, key_hash, deadline, max_score, identity_check)
  select invite, assessment.id, assessment.question_set_id, hash,
    now() + make_interval(mins => private.minutes_allowed(link)), sets.total_points,
    case assessment.mode when 'verified' then 'review' else 'none' end::public.identity_check
  from public.question_sets sets where sets.id = assessment.question_set_id
  returning * into attempt;

  if assessment.mode = 'verified' then
    perform private.record_identity_choice(attempt.id, p_identity);
  end if;
  return private.attempt_reply(attempt, 1);
end $$;

create function public.guest_resume(p_token text, p_key text, p_writer integer default null) returns jsonb
language plpgsql set search_path = '' as $$
declare
  hold constant private.guest_hold := private.hold_attempt(p_token, p_key, p_writer);
begin
  return private.attempt_reply(hold.attempt, hold.writer);
end $$;

-- With p_expected_writer, a new claim succeeds only while that writer is the current one.
create function public.guest_take_over(p_token text, p_key text, p_claim text, p_expected_writer integer default null)
returns jsonb language plpgsql set search_path = '' as $$
declare
  max_writers constant integer := 1000;
  hash constant bytea := private.guest_key_hash(p_token, p_key);
  -- A personal link is enough to continue. A shared one needs a key that the attempt already knows.
  attempt public.assessment_attempts := private.lock_attempt(coalesce(
    (select id from public.assessment_attempts
     where invite_id = (select id from public.assessment_invites where token = p_token)),
    ((private.hold_attempt(p_token, p_key)).attempt).id
  ));
  claimed constant integer :=
    (select writer from private.attempt_takeovers where key_hash = hash and claim = p_claim);
begin
  if claimed is not null then
    return private.attempt_reply(attempt, claimed);
  elsif attempt.submitted_at is not null then
    if attempt.key_hash <> hash and not exists (select from private.attempt_takeovers where key_hash = hash) then
      perform private.refuse_guest_link('submitted');
    end if;
    return public.guest_resume(p_token, p_key);
  elsif attempt.writer <> p_expected_writer then
    perform private.refuse(409, 'writer_changed', 'Another tab or device has taken over.');
  elsif attempt.writer >= max_writers then
    perform private.refuse(403, 'too_many_takeovers', 'This attempt has changed tab or device too many times.');
  end if;

  update public.assessment_attempts set writer = writer + 1 where id = attempt.id returning * into attempt;
  insert into private.attempt_takeovers (attempt_id, writer, key_hash, claim)
  values (attempt.id, attempt.writer, hash, p_claim);
  return private.attempt_reply(attempt, attempt.writer);
end $$;

create function public.guest_set_deletion(p_token text, p_key text, p_is_requested boolean) returns jsonb
language plpgsql set search_path = '' as $$
declare
  hold constant private.guest_hold := private.hold_attempt(p_token, p_key);
  attempt public.assessment_attempts := hold.attempt;
begin
  if attempt.submitted_at is null then
    perform private.refuse(409, 'still_running', 'Submit your answers first. Then you can have them deleted.');
  end if;
  update public.assessment_attempts
  set deletion_requested_at = case when p_is_requested then coalesce(deletion_requested_at, now()) end
  where id = attempt.id returning * into attempt;
  return private.sync_reply(attempt, hold.writer);
end $$;
