import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const CodeSignIn = () => <Screen header={<TopBar />} />;
