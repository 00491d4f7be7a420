import { listJobChoices } from '../services/recruiterJobs';
import { useRead } from './useRead';

/** Every job of the recruiter, open ones first, to choose from. */
export const useRecruiterJobs = () => useRead({ queryKey: ['job-choices'], queryFn: listJobChoices });
