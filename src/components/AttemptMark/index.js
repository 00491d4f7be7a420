import { getInitials } from '../../utils/words';
import { Disc } from '../Disc';
import { ScoreRing } from '../ScoreRing';

/** The score of a fully scored attempt, and the taker's initials until then. */
export const AttemptMark = ({ attempt: { percent, name } }) =>
  percent === null ? <Disc plain size={52} text={getInitials(name)} /> : <ScoreRing score={percent} />;
