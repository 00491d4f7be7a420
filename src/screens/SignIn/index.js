import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const SignIn = () => <Screen header={<TopBar />} />;
