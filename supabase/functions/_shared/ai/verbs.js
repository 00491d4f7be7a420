const VERB_LIST = `
  achieve adapt administer admit advise advocate allocate analyse analyze answer apply appraise approve
  arrange assemble assess assign assist attend audit automate bake balance bathe book brief bring build
  calculate calibrate call care carry chair chart chase check clean close coach collaborate collect
  communicate compile complete conduct configure consult contribute convert cook coordinate counsel create
  cut deal debug define deliver demonstrate deploy design develop devise diagnose discharge dispatch
  dispense distribute document draft draw dress drive edit educate enforce engage ensure enter escalate
  escort establish estimate evaluate examine execute explain fabricate facilitate feed file find fit fix
  follow forecast gather generate give greet grow guide handle help hire host implement improve increase
  inspect install integrate interpret interview investigate issue keep launch lay lead liaise lift load log
  look maintain make manage measure meet mentor migrate monitor motivate move negotiate observe obtain
  onboard operate order oversee own pack paint partner perform pick pitch plan prepare prescribe present
  process produce promote provide publish raise read receive recommend reconcile record recruit reduce
  refactor refer remove repair replace replenish report represent research resolve respond restock review
  run schedule screen sell send serve set ship solve sort supervise support take teach test tidy titrate
  track train translate treat triage troubleshoot undertake unload update upgrade use validate visit wash
  welcome weld win work write
`;
const VERBS = new Set(VERB_LIST.trim().split(/\s+/));
// These suffixes mark a verb ("sterilise", "verify"), apart from a few nouns and adjectives.
const VERB_SUFFIX = /^(?!(?:expert|enterpr|franch|prem|prec|conc|otherw)ise)[a-z]{3,}(?:i[sz]e|ify)$/;

/** Whether `word` is a verb for work, in its base, -s or -ing form. */
function isWorkVerb(word) {
  const stem = word.replace(/ing$/, '');
  const baseForms =
    stem === word
      ? [word, word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')]
      : [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
  return baseForms.some((form) => VERBS.has(form) || VERB_SUFFIX.test(form));
}

/** Whether `text` starts with a present-tense verb. In "Design of…" and "Training and pension" it is a noun. */
export function startsWithWorkVerb(text) {
  const [first, second, third = ''] = text.toLowerCase().split(/,?\s+/, 3);
  if (!second || second === 'of' || !isWorkVerb(first)) return false;
  const isPairedGerund = first.endsWith('ing') && ['and', '&'].includes(second);
  return !isPairedGerund || isWorkVerb(third);
}
