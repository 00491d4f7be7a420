import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const JobEditor = () => <Screen header={<TopBar />} />;
