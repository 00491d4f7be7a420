import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const AssessmentResults = () => <Screen header={<TopBar />} />;
