insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types) values
  ('answer-audio', 'answer-audio', false, 5242880, '{audio/aac,audio/mp4,audio/webm,audio/ogg,audio/wav}'),
  ('identity-photos', 'identity-photos', false, 2097152, '{image/jpeg}'),
  ('face-weights', 'face-weights', false, 10485760, '{application/octet-stream}');

-- Whether the caller set this attempt's assessment, and its taker has not asked for deletion.
create function private.caller_reviews_attempt(p_attempt_id uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select private.caller_is('recruiter') and exists (
    select from public.assessment_attempts attempt
    join public.assessments assessment on assessment.id = attempt.assessment_id
    join public.assessment_invites invite on invite.id = attempt.invite_id
    left join public.users candidate on candidate.id = invite.candidate_id
    where attempt.id = p_attempt_id and assessment.recruiter_id = auth.uid()
      and attempt.deletion_requested_at is null and candidate.deletion_requested_at is null
  )
$$;
grant execute on function private.caller_reviews_attempt to authenticated;

create policy "Recruiters read the recordings and photos of their attempts" on storage.objects
  for select to authenticated using (
    bucket_id in ('answer-audio', 'identity-photos')
    and private.caller_reviews_attempt(substring(name from '^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/')::uuid)
  );
