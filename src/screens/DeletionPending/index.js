import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const DeletionPending = () => <Screen header={<TopBar />} />;
