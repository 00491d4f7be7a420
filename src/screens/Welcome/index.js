import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const Welcome = () => <Screen header={<TopBar />} />;
