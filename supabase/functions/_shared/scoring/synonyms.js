/** English words that people put for one another when they explain their work. A word may be in several groups. */
export const SYNONYM_GROUPS = `
  add insert append attach | remove delete discard erase eliminate | change modify alter adjust edit update
  create build construct generate produce | store hold contain save retain | send transmit deliver pass
  receive obtain retrieve fetch | find identify locate discover detect search | choose select pick decide
  check verify confirm validate inspect | review examine assess evaluate analyse analyze
  measure track monitor observe watch | record document log note write | fix repair correct resolve solve
  split divide break separate partition | combine merge join unite | swap exchange switch replace
  sort order arrange rank | repeat repetition loop iterate | copy duplicate clone | link connect point refer
  start begin beginning launch initial | stop end finish terminate halt exit | run execute perform
  call invoke | allow permit enable | prevent avoid block | require need necessary
  increase raise grow expand | reduce lower decrease cut shrink minimise minimize
  improve optimise optimize enhance | show display demonstrate present | explain describe clarify
  tell inform notify alert communicate report | ask request question enquire | listen hear
  help assist support aid | teach train coach instruct mentor | learn study | agree agreement consensus
  apologise apologize apology sorry | empathise empathize empathy acknowledge understand
  plan schedule prepare organise organize | prioritise prioritize priority triage | urgent critical emergency
  approve authorise authorize permission consent | protect secure guard safeguard | hide conceal private
  clean wash sanitise sanitize disinfect | isolate disconnect unplug | buy purchase procure
  calculate compute count | compare match reconcile | estimate forecast predict
  element item entry member | part portion piece section segment component | collection list group set sequence
  location place position spot address | size length capacity | amount quantity number volume
  first front head top | last end tail rear final bottom | previous prior preceding backward
  next following forward | middle centre center | type kind category | name identifier label
  step stage phase | method approach technique strategy | function method procedure routine
  parameter argument input | result outcome output effect impact | data information value detail
  space memory storage | software program application app system | rule policy procedure regulation guideline
  problem issue fault defect bug error mistake | cause reason source origin | goal aim objective target purpose
  advantage benefit gain | disadvantage drawback downside | risk hazard danger threat | limit cap bound maximum
  option alternative choice | evidence proof fact | example instance case | metric kpi indicator
  cost expense price spend | revenue income sales turnover | profit margin earnings | money cash fund
  invoice bill | stock inventory goods | supplier vendor | deadline due timeline timescale
  customer client guest buyer | colleague teammate coworker peer team | manager supervisor boss senior lead
  employee staff worker | candidate applicant | student pupil learner child children | patient resident
  doctor physician prescriber clinician | meeting conversation discussion talk speak | phone telephone call
  smallest minimum lowest least | largest maximum highest greatest biggest | big large huge | small little tiny
  fast faster quick quickly rapid speed | slow slower delay late | immediately promptly instantly
  easy easier easily simple simpler | hard difficult complex complicated | extra additional further
  wrong incorrect invalid inaccurate | right correct accurate valid | whole entire complete full total
  fixed constant unchanged | variable dynamic flexible vary | equal identical equivalent | different distinct unique
  infinite endless forever unlimited | empty blank null | calm composed polite | honest open transparent truthful
  fair unbiased impartial objective | confidential private secret | regular routine frequent periodic
  behaviour behavior | colour color
`
  .split(/[|\n]/)
  .map((group) => group.trim().split(' '));
