import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const JobSearch = () => <Screen header={<TopBar />} />;
