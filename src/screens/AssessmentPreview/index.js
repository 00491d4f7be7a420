import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const AssessmentPreview = () => <Screen header={<TopBar />} />;
