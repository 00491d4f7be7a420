import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const CandidatePool = () => <Screen header={<TopBar />} />;
