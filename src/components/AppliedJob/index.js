import { mdiBriefcaseOffOutline } from '@mdi/js';
import { getInitials } from '../../utils/words';
import { Disc } from '../Disc';
import { ListRow } from '../ListRow';

/** The job of a candidate's application, which has none once the recruiter has left. */
export function AppliedJob({ application: { jobId, jobTitle, employerName }, onPress }) {
  return jobId ? (
    <ListRow
      leading={<Disc plain text={getInitials(employerName)} />}
      title={jobTitle}
      subtitle={employerName}
      onPress={onPress}
    />
  ) : (
    <ListRow leading={<Disc plain icon={mdiBriefcaseOffOutline} />} title="Job no longer available" />
  );
}
