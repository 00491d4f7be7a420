create function private.video_for_review(p_video public.video_responses) returns jsonb
language sql immutable set search_path = '' as $$
  select to_jsonb(p_video) - 'owner_id' - 'request_id'
$$;

create function private.applicant_interviews(p_application_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_agg(interview order by created_at desc), '[]') from (
    select id, questions, status, due_at, submitted_at, cancelled_at, created_at,
      coalesce(submitted_at > due_at, false) as is_late,
      (
        select coalesce(jsonb_agg(private.video_for_review(video) order by question_index), '[]')
        from public.video_responses video where request_id = request.id and request.status = 'submitted'
      ) as answers
    from public.interview_requests request where application_id = p_application_id
  ) interview
$$;

create function private.applicant_assessments(p_application_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_agg(sent order by created_at desc), '[]') from (
    select invite.id, invite.token, invite.created_at, invite.revoked_at, invite.assessment_id,
      private.invite_status(invite, assessment.expires_at) as status,
      assessment.title, assessment.mode, assessment.expires_at,
      assessment.time_limit_min + invite.extra_minutes as time_limit_min,
      attempt.id as attempt_id, attempt.deadline, attempt.submitted_at, attempt.identity_check,
      attempt.score, attempt.max_score, attempt.to_score_count, attempt.percent
    from public.assessment_invites invite
    join public.assessments assessment on assessment.id = invite.assessment_id
    left join lateral (select * from private.visible_attempts where invite_id = invite.id limit 1) attempt on true
    where invite.application_id = p_application_id
  ) sent
$$;

create function public.read_applicant(p_application_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  application constant public.applications :=
    private.require_applicant(private.require_caller('recruiter'), p_application_id);
begin
  perform public.close_overdue_attempts(p_assessment_id => assessment_id)
  from public.assessment_invites where application_id = application.id and status = 'started';

  return (
    select to_jsonb(applicant) from (
      select application.id, application.stage, application.job_id, application.resume_key, application.resume_name,
        application.intro_video_key, application.ai_fit_score as fit_score,
        application.ai_fit_reason as fit_reason, application.ai_fit_engine as fit_engine,
        job.title as job_title, job.skills as job_skills,
        name, email, headline, facts.location, experience_years, facts.education_level,
        profile_skills || resume_skills as skills,
        private.allowed_moves(application) as moves,
        private.interview_questions_for(job.id) as interview_questions,
        private.applicant_interviews(application.id) as interviews,
        private.applicant_assessments(application.id) as assessments,
        (
          select private.video_for_review(video) from public.video_responses video
          where media_key = application.intro_video_key
        ) as intro_video,
        (
          select coalesce(jsonb_agg(card order by starts_at), '[]') from private.recruiter_slots slot
          where slot.application_id = application.id
        ) as slots,
        (
          select coalesce(jsonb_agg(jsonb_build_object('stage', stage, 'at', changed_at, 'by', mover.name) order by entry.id), '[]')
          from public.application_history entry left join public.users mover on mover.id = changed_by
          where entry.application_id = application.id
        ) as history
      from private.applicant_facts facts, public.jobs job
      where facts.application_id = application.id and job.id = application.job_id
    ) applicant
  );
end $$;
grant execute on function public.read_applicant to authenticated;

-- The caller's assessments that can still be started, with those built for this job first.
create function public.assessments_to_send(p_job_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  caller_id constant uuid := private.require_caller('recruiter');
begin
  return jsonb_build_object('rows', (
    select coalesce(jsonb_agg(choice order by is_for_job desc, created_at desc), '[]') from (
      select assessment.id, assessment.title, mode, time_limit_min, expires_at, assessment.created_at,
        question_count, job.title as job_title, job.id = p_job_id as is_for_job
      from public.assessments assessment
      join public.question_sets questions on questions.id = question_set_id
      join public.jobs job on job.id = assessment.job_id
      where assessment.recruiter_id = caller_id and expires_at > now()
    ) choice
  ));
end $$;
grant execute on function public.assessments_to_send to authenticated;
