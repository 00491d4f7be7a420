import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const Menu = () => <Screen header={<TopBar />} />;
