create extension if not exists pgcrypto with schema extensions;
create extension if not exists pg_trgm with schema extensions;
create extension if not exists unaccent with schema extensions;

-- The API does not expose this schema. Policies and checks may call into it.
create schema private;
grant usage on schema private to authenticated, service_role;

-- Nothing is reachable by a client until a migration grants it.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public, private grant execute on functions to service_role;
alter default privileges in schema public, private grant all on tables to service_role;
alter default privileges in schema public, private grant all on sequences to service_role;

-- Ends the call with an HTTP status, a code for programs and a sentence for people.
create function private.refuse(status integer, code text, message text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'PT' || status, hint = code, message = message;
end $$;
grant execute on function private.refuse to authenticated;

-- 128 random bits, in hex so that no mail app takes the end of a link for punctuation.
create function private.new_token() returns text
language sql volatile set search_path = '' as $$
  select encode(extensions.gen_random_bytes(16), 'hex')
$$;

-- A code to read aloud or type: no 0, O, 1 or I.
create function private.new_code(length integer) returns text
language sql volatile set search_path = '' as $$
  select string_agg(substr('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', get_byte(bytes, place) % 32 + 1, 1), '')
  from extensions.gen_random_bytes(length) as bytes, generate_series(0, length - 1) as place
$$;

-- Text as it is compared: no case, accents or extra spaces.
create function private.fold(value text) returns text
language sql immutable parallel safe set search_path = '' as $$
  select btrim(regexp_replace(lower(extensions.unaccent('extensions.unaccent', value)), '\s+', ' ', 'g'))
$$;
grant execute on function private.fold to authenticated;

-- The cheapest possible call: the floor that benchmarks compare with.
create function public.ping() returns integer language sql set search_path = '' as 'select 1';
grant execute on function public.ping to authenticated;

create function private.is_email(p_text text) returns boolean
language sql immutable set search_path = '' as $$
  select coalesce(char_length(p_text) <= 254 and p_text ~ '^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$', false)
$$;
