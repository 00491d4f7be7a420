create function private.forget_resume_feedback() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.resume_feedback := null;
  return new;
end $$;

create trigger feedback_ends_with_its_resume before update of resume_key on public.candidate_profiles
  for each row when (old.resume_key is distinct from new.resume_key)
  execute function private.forget_resume_feedback();
