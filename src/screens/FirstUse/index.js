import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const FirstUse = () => <Screen header={<TopBar />} />;
