create type public.user_role as enum ('candidate', 'recruiter');
create type public.plan_type as enum ('free', 'pro', 'company');

create table public.users (
  id uuid primary key references auth.users on delete cascade,
  role public.user_role not null,
  name text not null check (char_length(btrim(name)) between 1 and 80),
  email text not null,
  employer_name text check (char_length(btrim(employer_name)) between 1 and 80),
  plan_type public.plan_type not null default 'free',
  company_id text,
  referral_code text unique,
  deletion_requested_at timestamptz,
  created_at timestamptz not null default now(),
  constraint only_recruiters_have_an_employer check ((role = 'recruiter') = (employer_name is not null))
);
create index users_awaiting_deletion on public.users (id) where deletion_requested_at is not null;

alter table public.users enable row level security;
grant select, update (name, employer_name) on public.users to authenticated;
create policy "People read their own account" on public.users
  for select to authenticated using (id = (select auth.uid()));
create policy "People rename their own account" on public.users
  for update to authenticated using (id = (select auth.uid()));

create function private.caller_is(wanted public.user_role) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from public.users where id = auth.uid() and role = wanted and deletion_requested_at is null
  )
$$;
grant execute on function private.caller_is to authenticated;

-- The caller's id, or a refusal when they do not hold the role.
create function private.require_caller(wanted public.user_role) returns uuid
language plpgsql stable set search_path = '' as $$
begin
  if not private.caller_is(wanted) then
    perform private.refuse(403, 'wrong_role', format('Only a %s can do this.', wanted));
  end if;
  return auth.uid();
end $$;
grant execute on function private.require_caller to authenticated;

-- First use. Repeating it returns the account as it is, so a role cannot be changed this way.
create function public.open_account(
  p_role public.user_role, p_name text, p_employer_name text default null, p_referral_code text default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
begin
  insert into public.users (id, role, name, email, employer_name, referral_code)
  select id, p_role, btrim(p_name), lower(email),
    case when p_role = 'recruiter' then btrim(p_employer_name) end,
    case when p_role = 'recruiter' then private.new_code(8) end
  from auth.users where id = auth.uid()
  on conflict (id) do nothing;
  if found and p_role = 'recruiter' and btrim(p_referral_code) <> '' then
    perform private.count_referral(p_referral_code);
  end if;
  return (select to_jsonb(account) from public.users account where id = auth.uid());
end $$;
grant execute on function public.open_account to authenticated;
