import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const Assessments = () => <Screen header={<TopBar />} />;
