import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const RecruiterJobs = () => <Screen header={<TopBar />} />;
