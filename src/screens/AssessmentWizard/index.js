import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const AssessmentWizard = () => <Screen header={<TopBar />} />;
