import { asCommand } from './support/commands.js';
import { operatorClient } from './support/project.js';

const USAGE =
  'Usage: npm run set-plan -- <e-mail> free|pro, or: npm run set-plan -- <e-mail> company <company id>';

await asCommand(async ([address, typedPlan, companyId]) => {
  const plan = typedPlan?.toLowerCase();
  if (!['free', 'pro', 'company'].includes(plan) || (plan === 'company') !== Boolean(companyId))
    throw new Error(USAGE);
  const email = address.trim().toLowerCase();
  const { data: changed } = await operatorClient()
    .from('users')
    .update({ plan_type: plan, company_id: companyId ?? null })
    .match({ email, role: 'recruiter' })
    .select('id')
    .throwOnError();
  if (!changed.length) throw new Error(`No recruiter has the address ${email}.`);
  console.log(`${email} is on the ${plan} plan.`);
});
