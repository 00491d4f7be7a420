import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const IntroRecorder = () => <Screen header={<TopBar />} />;
