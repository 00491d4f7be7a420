create type public.identity_finding as enum (
  'declined', 'no_camera', 'awaiting_photos', 'checking',
  'match', 'no_match', 'no_face_on_id', 'no_face_in_selfie', 'same_picture', 'unavailable'
);

-- What the face check found. No face template or distance is kept.
create table private.identity_checks (
  attempt_id uuid primary key references public.assessment_attempts on delete cascade,
  consented_at timestamptz,
  finding public.identity_finding not null,
  -- Storage keys by kind: 'id' and 'selfie'.
  photo_keys jsonb not null default '{}',
  -- Photos are taken shortly before Start, and may be kept for 30 days from then.
  photos_expire_at timestamptz not null default now() + interval '29 days',
  decided_at timestamptz
);
alter table private.identity_checks enable row level security;
