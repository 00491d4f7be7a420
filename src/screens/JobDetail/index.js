import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const JobDetail = () => <Screen header={<TopBar />} />;
