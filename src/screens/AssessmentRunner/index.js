import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const AssessmentRunner = () => <Screen header={<TopBar />} />;
