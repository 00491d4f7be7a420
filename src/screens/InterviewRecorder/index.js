import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const InterviewRecorder = () => <Screen header={<TopBar />} />;
