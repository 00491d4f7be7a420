import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const Calendar = () => <Screen header={<TopBar />} />;
