import { asCommand } from './support/commands.js';
import { operatorClient } from './support/project.js';

await asCommand(async ([address]) => {
  if (!address) throw new Error('Usage: npm run reward-referral -- <e-mail of the person who joined>');
  const email = address.trim().toLowerCase();
  const { data: changed } = await operatorClient()
    .from('referrals')
    .update({ status: 'rewarded' })
    .eq('referred_email', email)
    .neq('status', 'invited')
    .select('id')
    .throwOnError();
  if (!changed.length) throw new Error(`${email} has not joined with a referral code.`);
  console.log(`The referral of ${email} is marked as rewarded.`);
});
