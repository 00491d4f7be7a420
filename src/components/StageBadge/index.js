import { Badge } from '../Badge';

const TONES = { Interviewing: 'info', Assessment: 'gold', Hired: 'good', Rejected: 'bad' };

export const StageBadge = ({ stage }) => <Badge label={stage} tone={TONES[stage]} />;
