export const canRefer = (account) => account.role === 'recruiter' && account.plan_type !== 'company';
