import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const Privacy = () => <Screen header={<TopBar />} />;
