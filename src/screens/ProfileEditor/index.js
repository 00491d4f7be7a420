import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const ProfileEditor = () => <Screen header={<TopBar />} />;
