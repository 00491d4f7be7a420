import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const Applications = () => <Screen header={<TopBar />} />;
