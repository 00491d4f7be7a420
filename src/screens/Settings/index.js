import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const Settings = () => <Screen header={<TopBar />} />;
