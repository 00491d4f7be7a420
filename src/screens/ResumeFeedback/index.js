import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const ResumeFeedback = () => <Screen header={<TopBar />} />;
