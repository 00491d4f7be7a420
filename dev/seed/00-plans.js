import { serviceClient } from '../localSupabase.js';
import { must } from '../testing/calls.js';

export async function seed({ recruiter, companyRecruiter }) {
  const companyPlan = { plan_type: 'company', company_id: 'harbor-health' };
  await must(serviceClient().from('users').update(companyPlan).eq('id', companyRecruiter.id));
  for (const email of ['priya.nair@example.com', 'tomas.lind@example.com']) {
    await must(recruiter.client.rpc('invite_referral', { p_email: email }));
  }
}
