export const canRefer = (account) => account.role === 'recruiter' && account.plan_type !== 'company';

export const referralMessage = (webOrigin, code) =>
  `I hire with Foothold: job posts, video interviews and skill assessments on your phone. Join with my code ${code}: ${webOrigin}/r/${code}`;
