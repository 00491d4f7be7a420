import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const CandidateDashboard = () => <Screen header={<TopBar />} />;
