-- The app and the question generator know these limits from _shared/rules/questions.js.

create function private.is_filled_text(p_value jsonb, p_max_chars integer) returns boolean
language sql immutable set search_path = '' as $$
  select coalesce(
    jsonb_typeof(p_value) = 'string' and p_value #>> '{}' ~ '\S' and char_length(p_value #>> '{}') <= p_max_chars,
    false
  )
$$;

create function private.is_list_sized(p_value jsonb, p_least integer, p_most integer) returns boolean
language sql immutable set search_path = '' as $$
  select case when jsonb_typeof(p_value) = 'array' then jsonb_array_length(p_value) between p_least and p_most
    else false end
$$;

create function private.is_list_of_texts(p_value jsonb, p_least integer, p_most integer, p_max_chars integer)
returns boolean language sql immutable set search_path = '' as $$
  select case when private.is_list_sized(p_value, p_least, p_most) then not exists (
    select from jsonb_array_elements(p_value) item where not private.is_filled_text(item, p_max_chars)
  ) else false end
$$;

-- The type of the JSON written in a test case's text, or null when it is not JSON.
create function private.json_type_in(p_value jsonb) returns text
language plpgsql immutable set search_path = '' as $$
begin
  return case when private.is_filled_text(p_value, 2000) then json_typeof((p_value #>> '{}')::json) end;
exception when invalid_text_representation then
  return null;
end $$;

create function private.choice_problem(p_question jsonb) returns text
language plpgsql immutable set search_path = '' as $$
declare
  correct constant jsonb := p_question -> 'correct';
begin
  if not private.is_list_of_texts(p_question -> 'options', 2, 10, 500) then
    return 'needs 2 to 10 options of up to 500 characters';
  elsif correct is null or correct is distinct from (
    select jsonb_agg(place order by place)
    from generate_series(0, jsonb_array_length(p_question -> 'options') - 1) place
    where correct @> to_jsonb(place)
  ) then
    return 'needs its correct options marked, each once and in order';
  elsif jsonb_array_length(correct) > 1 and p_question -> 'multiple' is distinct from 'true' then
    return 'takes one answer, so only one option can be correct';
  end if;
  return null;
end $$;

create function private.coding_problem(p_question jsonb) returns text
language plpgsql immutable set search_path = '' as $$
declare
  cases constant jsonb := coalesce(p_question -> 'testCases', '[]');
  starter constant jsonb := coalesce(p_question -> 'starterCode', '""');
begin
  if not private.is_filled_text(p_question -> 'language', 30) then
    return 'needs a language';
  elsif jsonb_typeof(starter) <> 'string' or char_length(starter #>> '{}') > 5000 then
    return 'can have up to 5,000 characters of starter code';
  elsif not private.is_list_sized(cases, 0, 20) then
    return 'can have up to 20 test cases';
  elsif cases = '[]' then
    return null;
  elsif p_question ->> 'language' <> 'javascript' then
    return 'can have test cases only in JavaScript';
  elsif coalesce(p_question ->> 'functionName', '') !~ '^[A-Za-z_$][A-Za-z0-9_$]{0,63}$' then
    return 'needs the name of the function that its test cases call';
  elsif exists (
    select from jsonb_array_elements(cases) test
    where private.json_type_in(test -> 'args') is distinct from 'array'
      or private.json_type_in(test -> 'expected') is null
  ) then
    return 'has a test case whose arguments or result are not JSON of up to 2,000 characters';
  end if;
  return null;
end $$;

-- The end of a sentence that starts "Question 3", or null for a sound question.
create function private.question_problem(p_question jsonb) returns text
language sql immutable set search_path = '' as $$
  select case
    when not private.is_filled_text(p_question -> 'id', 64) or p_question ->> 'id' !~ '^[A-Za-z0-9_-]+$'
      then 'needs an id of letters, digits and dashes'
    when coalesce(p_question ->> 'type', '') not in ('mcq', 'coding', 'written', 'spoken')
      then 'must be multiple choice, coding, written or spoken'
    when not private.is_filled_text(p_question -> 'prompt', 4000)
      then 'needs a text of up to 4,000 characters'
    when coalesce((p_question -> 'points')::text, '') !~ '^([1-9][0-9]?|100)$'
      then 'needs a whole number of points from 1 to 100'
    when not private.is_list_of_texts(coalesce(p_question -> 'keyPoints', '[]'), 0, 12, 500)
      then 'can have up to 12 key points of up to 500 characters'
    when p_question ->> 'type' = 'mcq' then private.choice_problem(p_question)
    when p_question ->> 'type' = 'coding' then private.coding_problem(p_question)
  end
$$;

-- The questions with only the fields of their kind, so that nothing stray can reach a taker; or a refusal.
create function private.checked_questions(p_questions jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  questions constant jsonb := jsonb_strip_nulls(p_questions);
  problem text;
begin
  if not private.is_list_sized(questions, 1, 50) then
    perform private.refuse(400, 'bad_question', 'An assessment needs 1 to 50 questions.');
  end if;
  select format('Question %s %s.', place, fault) into problem
  from jsonb_array_elements(questions) with ordinality item (question, place),
    private.question_problem(question) fault
  where fault is not null order by place limit 1;
  if problem is not null then
    perform private.refuse(400, 'bad_question', problem);
  end if;
  if (select count(distinct question ->> 'id') < count(*) from jsonb_array_elements(questions) question) then
    perform private.refuse(400, 'bad_question', 'Two questions have the same id.');
  end if;
  return (
    select jsonb_agg((
      select jsonb_object_agg(key, value) from jsonb_each(question)
      where key = any (array['id', 'type', 'prompt', 'points'] || case question ->> 'type'
        when 'mcq' then array['options', 'correct', 'multiple']
        when 'coding' then array['language', 'starterCode', 'functionName', 'testCases', 'keyPoints']
        else array['keyPoints']
      end)
    ) order by place)
    from jsonb_array_elements(questions) with ordinality item (question, place)
  );
end $$;
