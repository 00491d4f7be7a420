create function public.close_overdue_attempts() returns integer
language sql set search_path = '' as $$
  with closed as (
    update public.assessment_attempts set submitted_at = deadline
    where submitted_at is null and deadline < now() - interval '5 seconds'
    returning id
  )
  select count(*) from closed
$$;
