import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const ReferEarn = () => <Screen header={<TopBar />} />;
