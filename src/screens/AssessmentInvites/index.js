import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const AssessmentInvites = () => <Screen header={<TopBar />} />;
