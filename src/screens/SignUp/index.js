import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const SignUp = () => <Screen header={<TopBar />} />;
