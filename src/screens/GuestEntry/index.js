import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const GuestEntry = () => <Screen header={<TopBar />} />;
