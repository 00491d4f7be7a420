import { analyse } from '../_shared/ai/analyse.js';
import { jobDrafting } from '../_shared/ai/job/jobDrafting.js';
import { jobReading } from '../_shared/ai/job/jobReading.js';
import { resumeInsights } from '../_shared/ai/resume/insights.js';
import { MAX_DOCUMENT_BYTES } from '../_shared/rules/documents.js';
import { jobDraftRules } from '../_shared/rules/jobDraft.js';
import { serveActions } from '../_shared/serveActions.js';
import { object, string } from '../_shared/yup.js';
import { analyseFile } from './analyseFile.js';
import { giveResumeFeedback, readStoredResume } from './storedResumes.js';

const onRecruitersFile = (job) => ({
  caller: 'recruiter',
  takesFile: true,
  input: object(),
  run: ({ file, user }) => analyseFile(job, user.id, file),
});

serveActions(
  {
    readResume: {
      caller: 'worker',
      input: object({ resumeKey: string().required() }),
      run: ({ input }) => readStoredResume(input.resumeKey),
    },
    resumeFeedback: { caller: 'candidate', input: object(), run: ({ user }) => giveResumeFeedback(user) },
    resumeInsights: onRecruitersFile(resumeInsights),
    readJob: onRecruitersFile(jobReading),
    draftJob: {
      caller: 'recruiter',
      input: jobDraftRules({ object, string }),
      run: ({ input: { title, keyPoints }, user }) => analyse(jobDrafting, user.id, { title, keyPoints }),
    },
  },
  { maxBytes: MAX_DOCUMENT_BYTES },
);
