import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const OpenLink = () => <Screen header={<TopBar />} />;
