import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const ApplicationTimeline = () => <Screen header={<TopBar />} />;
