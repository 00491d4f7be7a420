import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const ProfileResume = () => <Screen header={<TopBar />} />;
