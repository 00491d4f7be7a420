import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const CandidateDetail = () => <Screen header={<TopBar />} />;
