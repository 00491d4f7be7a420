import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const SlotEditor = () => <Screen header={<TopBar />} />;
