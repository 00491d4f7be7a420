import { RoleTabs } from '../layouts/RoleTabs';
import { ApplicationTimeline } from '../screens/ApplicationTimeline';
import { AssessmentInvites } from '../screens/AssessmentInvites';
import { AssessmentPreview } from '../screens/AssessmentPreview';
import { AssessmentWizard } from '../screens/AssessmentWizard';
import { AttemptDetail } from '../screens/AttemptDetail';
import { CandidateDetail } from '../screens/CandidateDetail';
import { CodeSignIn } from '../screens/CodeSignIn';
import { DeletionPending } from '../screens/DeletionPending';
import { FirstUse } from '../screens/FirstUse';
import { InterviewRecorder } from '../screens/InterviewRecorder';
import { IntroRecorder } from '../screens/IntroRecorder';
import { JobDetail } from '../screens/JobDetail';
import { JobEditor } from '../screens/JobEditor';
import { NewPassword } from '../screens/NewPassword';
import { OpenLink } from '../screens/OpenLink';
import { Privacy } from '../screens/Privacy';
import { ProfileEditor } from '../screens/ProfileEditor';
import { RecruiterJobs } from '../screens/RecruiterJobs';
import { ReferEarn } from '../screens/ReferEarn';
import { ResumeInsights } from '../screens/ResumeInsights';
import { Settings } from '../screens/Settings';
import { SignIn } from '../screens/SignIn';
import { SignUp } from '../screens/SignUp';
import { SlotEditor } from '../screens/SlotEditor';
import { Welcome } from '../screens/Welcome';

export const stackScreens = {
  Tabs: RoleTabs,
  ApplicationTimeline,
  AssessmentInvites,
  AssessmentPreview,
  AssessmentWizard,
  AttemptDetail,
  CandidateDetail,
  CodeSignIn,
  DeletionPending,
  FirstUse,
  InterviewRecorder,
  IntroRecorder,
  JobDetail,
  JobEditor,
  NewPassword,
  OpenLink,
  Privacy,
  ProfileEditor,
  RecruiterJobs,
  ReferEarn,
  ResumeInsights,
  Settings,
  SignIn,
  SignUp,
  SlotEditor,
  Welcome,
};
