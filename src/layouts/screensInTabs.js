import { Applications } from '../screens/Applications';
import { AssessmentResults } from '../screens/AssessmentResults';
import { Assessments } from '../screens/Assessments';
import { Calendar } from '../screens/Calendar';
import { CandidateDashboard } from '../screens/CandidateDashboard';
import { CandidatePool } from '../screens/CandidatePool';
import { JobSearch } from '../screens/JobSearch';
import { Menu } from '../screens/Menu';
import { ProfileResume } from '../screens/ProfileResume';
import { RecruiterDashboard } from '../screens/RecruiterDashboard';
import { ResumeFeedback } from '../screens/ResumeFeedback';

export const screensInTabs = {
  Applications,
  AssessmentResults,
  Assessments,
  Calendar,
  CandidateDashboard,
  CandidatePool,
  JobSearch,
  Menu,
  ProfileResume,
  RecruiterDashboard,
  ResumeFeedback,
};
