/** Screens that need no account, by their path in a link. */
export const guestPaths = {
  GuestEntry: 'a/:token',
  AssessmentRunner: 'a/:token/run',
};

export const accountPaths = {
  Welcome: '',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  CodeSignIn: 'code/:purpose',
  NewPassword: 'new-password',
  OpenLink: 'link',
  FirstUse: 'first-use',
  DeletionPending: 'deletion',
  Settings: 'settings',
  Privacy: 'privacy',

  CandidateDashboard: 'home',
  JobSearch: 'jobs',
  JobDetail: 'jobs/:jobId',
  Applications: 'applications',
  ApplicationTimeline: 'applications/:applicationId',
  ProfileResume: 'profile',
  ProfileEditor: 'profile/edit',
  ResumeFeedback: 'profile/feedback',
  IntroRecorder: 'intro',
  InterviewRecorder: 'interviews/:requestId',

  RecruiterDashboard: 'dashboard',
  RecruiterJobs: 'postings',
  JobEditor: 'postings/edit',
  CandidatePool: 'pool',
  CandidateDetail: 'pool/:applicationId',
  Assessments: 'assessments',
  AssessmentResults: 'assessments/:assessmentId',
  AssessmentInvites: 'assessments/:assessmentId/invites',
  AssessmentWizard: 'wizard',
  AssessmentPreview: 'preview',
  AttemptDetail: 'attempts/:attemptId',
  Calendar: 'calendar',
  SlotEditor: 'calendar/slot',
  ResumeInsights: 'insights',
  ReferEarn: 'refer',
  Menu: 'menu',
};

/** The screens inside each role's tabs. A tab opens on the first of its list. */
export const tabScreens = {
  candidate: {
    HomeTab: ['CandidateDashboard'],
    JobsTab: ['JobSearch'],
    ApplicationsTab: ['Applications'],
    ProfileTab: ['ProfileResume', 'ResumeFeedback'],
  },
  recruiter: {
    DashboardTab: ['RecruiterDashboard'],
    PoolTab: ['CandidatePool'],
    AssessmentsTab: ['Assessments', 'AssessmentResults'],
    CalendarTab: ['Calendar'],
    MenuTab: ['Menu'],
  },
};

export const allTabs = Object.entries({ ...tabScreens.candidate, ...tabScreens.recruiter });

/** The tab screen that Back opens from a screen with no history, as after a reload. The default is the first tab. */
export const parentScreens = {
  JobDetail: 'JobSearch',
  ApplicationTimeline: 'Applications',
  ProfileEditor: 'ProfileResume',
  CandidateDetail: 'CandidatePool',
  AssessmentInvites: 'Assessments',
  AssessmentPreview: 'Assessments',
  AssessmentWizard: 'Assessments',
  AttemptDetail: 'Assessments',
  SlotEditor: 'Calendar',
};
