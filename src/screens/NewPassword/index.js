import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const NewPassword = () => <Screen header={<TopBar />} />;
