create type public.referral_status as enum ('invited', 'joined', 'rewarded');

create table public.referrals (
  id uuid primary key default gen_random_uuid(),
  recruiter_id uuid not null references public.users on delete cascade,
  referred_email text not null,
  referred_user_id uuid unique references public.users on delete cascade,
  status public.referral_status not null default 'invited',
  created_at timestamptz not null default now(),
  unique (recruiter_id, referred_email)
);
create index referrals_by_address on public.referrals (referred_email);
alter table public.referrals enable row level security;

-- me+work@example.com is the same person as me@example.com.
create function private.same_mailbox(p_one text, p_other text) returns boolean
language sql immutable set search_path = '' as $$
  select regexp_replace(p_one, '\+[^@]*', '') = regexp_replace(p_other, '\+[^@]*', '')
$$;

create function private.require_referrer() returns public.users
language plpgsql stable set search_path = '' as $$
declare
  caller_id constant uuid := private.require_caller('recruiter');
  referrer public.users;
begin
  select * into referrer from public.users where id = caller_id;
  if referrer.plan_type = 'company' then
    perform private.refuse(403, 'company_plan', 'Refer & Earn is not part of a company plan.');
  end if;
  return referrer;
end $$;

-- Called once, as the caller's account is opened.
create function private.count_referral(p_code text) returns void
language plpgsql set search_path = '' as $$
declare
  -- People type the code in any case and spacing, or paste the whole link.
  code constant text := upper(regexp_replace(p_code, '^.*/r/|[?#].*$|[^a-z0-9]', '', 'gi'));
  newcomer_email constant text := (select email from public.users where id = auth.uid());
  referrer public.users;
begin
  select * into referrer from public.users
  where referral_code = code and plan_type <> 'company' and deletion_requested_at is null;
  if not found then
    perform private.refuse(404, 'unknown_code', 'We do not know this referral code. Check it, or leave it empty.');
  elsif private.same_mailbox(referrer.email, newcomer_email) then
    perform private.refuse(409, 'own_code', 'This is your own referral code. Leave it empty to go on.');
  end if;
  insert into public.referrals (recruiter_id, referred_email, referred_user_id, status)
  values (referrer.id, newcomer_email, auth.uid(), 'joined')
  on conflict (recruiter_id, referred_email) do update set referred_user_id = auth.uid(), status = 'joined';
end $$;

create function public.invite_referral(p_email text) returns void
language plpgsql security definer set search_path = '' as $$
declare
  max_waiting constant integer := 200;
  referrer constant public.users := private.require_referrer();
  address constant text := lower(btrim(p_email));
begin
  if not private.is_email(address) then
    perform private.refuse(400, 'bad_email', 'Enter an e-mail like name@example.com.');
  elsif private.same_mailbox(address, referrer.email) then
    perform private.refuse(409, 'own_address', 'You cannot refer yourself.');
  elsif (select count(*) from public.referrals where recruiter_id = referrer.id and status = 'invited') >= max_waiting then
    perform private.refuse(409, 'too_many', format('%s invitations are already waiting. Share your link instead.', max_waiting));
  end if;
  insert into public.referrals (recruiter_id, referred_email) values (referrer.id, address) on conflict do nothing;
end $$;

create function public.read_referrals() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  referrer constant public.users := private.require_referrer();
begin
  return jsonb_build_object('code', referrer.referral_code, 'referrals', (
    select coalesce(jsonb_agg(shown order by created_at desc), '[]') from (
      select id, referred_email, status, created_at from public.referrals referral
      where recruiter_id = referrer.id and not exists (
        select from public.users where id = referral.referred_user_id and deletion_requested_at is not null
      )
    ) shown
  ));
end $$;

grant execute on function public.invite_referral, public.read_referrals to authenticated;
