const MAX_NAMED_SKILLS = 2;

function skillsClause({ matched, missing, extra }) {
  const total = matched.length + missing.length;
  if (total === 0) return 'The job lists no skills';
  if (missing.length === 0) {
    const all = total > MAX_NAMED_SKILLS ? `All ${total} skills` : `Has ${matched.join(' and ')}`;
    return extra.length ? `${all}, plus ${extra[0]}` : all;
  }
  if (total === 1) return `No ${missing[0]} found`;
  if (matched.length === 0) return `None of the ${total} skills found`;
  const count = `${matched.length} of ${total} skills`;
  if (missing.length <= MAX_NAMED_SKILLS) return `${count}, no ${missing.join(' or ')} found`;
  const named = matched.slice(0, MAX_NAMED_SKILLS).join(' and ');
  return matched.length > MAX_NAMED_SKILLS ? `${count}, including ${named}` : `${count} (${named})`;
}

function yearsClause(years, asked) {
  if (years === 0) return 'no years of experience given';
  const whole = Math.floor(years);
  const held = whole === 0 ? 'under a year' : `${whole} ${whole === 1 ? 'year' : 'years'}`;
  return years < asked ? `${held} of the ${asked} asked for` : `${held} of experience`;
}

/** One line on what raised or lowered the score most. */
export function fitReason(needs, found) {
  const clauses = [
    skillsClause(found),
    yearsClause(found.years, needs.years),
    found.levelsShort > 0 && 'less education than asked for',
    !found.hasResume && 'from the profile alone',
  ];
  return `${clauses.filter(Boolean).join('; ')}.`;
}
