import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const RecruiterDashboard = () => <Screen header={<TopBar />} />;
