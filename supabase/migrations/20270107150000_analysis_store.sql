-- One row per person and kind of allowance, holding the count for the last day that it was used.
create table private.allowance_use (
  owner_id uuid not null references public.users on delete cascade,
  kind text not null check (kind in ('general', 'answers')),
  day date not null default (now() at time zone 'utc')::date,
  used integer not null default 1,
  primary key (owner_id, kind)
);
alter table private.allowance_use enable row level security;

create function public.spend_allowance(p_owner_id uuid, p_kind text, p_limit integer) returns boolean
language sql set search_path = '' as $$
  with spent as (
    insert into private.allowance_use as known (owner_id, kind) values (p_owner_id, p_kind)
    on conflict (owner_id, kind) do update
      set day = excluded.day, used = case when known.day = excluded.day then known.used + 1 else 1 end
      where known.day <> excluded.day or known.used < p_limit
    returning 1
  )
  select exists (select from spent)
$$;

-- The fingerprint is a hash of the job, its version, the engine and the input. The input is not kept.
create table private.stored_analyses (
  owner_id uuid not null references public.users on delete cascade,
  fingerprint text not null,
  result jsonb not null,
  primary key (owner_id, fingerprint)
);
alter table private.stored_analyses enable row level security;

create function public.stored_analysis(p_owner_id uuid, p_fingerprint text) returns jsonb
language sql stable set search_path = '' as $$
  select result from private.stored_analyses where owner_id = p_owner_id and fingerprint = p_fingerprint
$$;

-- Of two calls at once, both get the result that was stored first.
create function public.store_analysis(p_owner_id uuid, p_fingerprint text, p_result jsonb) returns jsonb
language sql set search_path = '' as $$
  insert into private.stored_analyses as known (owner_id, fingerprint, result)
  values (p_owner_id, p_fingerprint, p_result)
  on conflict (owner_id, fingerprint) do update set result = known.result
  returning result
$$;
