import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const ResumeInsights = () => <Screen header={<TopBar />} />;
