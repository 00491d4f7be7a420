import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export const AttemptDetail = () => <Screen header={<TopBar />} />;
