import { mdiShieldAlert, mdiShieldCheck } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Disc } from '../../components/Disc';
import { Row } from '../../components/Row';
import { StageBadge } from '../../components/StageBadge';
import { Text } from '../../components/Text';
import { identityBadge } from '../../domain/identityCheck';
import { dotted } from '../../utils/dotted';
import { formatExperience } from '../../utils/experience';
import { getInitials } from '../../utils/words';
import { hasIdentityCheck } from './progress';

export function ApplicantHeading({ applicant }) {
  const identity = applicant.assessments.find(hasIdentityCheck)?.identity_check;
  return (
    <>
      <Row gap="gap">
        <Disc size={64} text={getInitials(applicant.name)} />
        <View style={styles.words}>
          <Text variant="question" role="heading" aria-level={2}>
            {applicant.name}
          </Text>
          <Text variant="caption">
            {dotted(applicant.job_title, formatExperience(applicant.experience_years))}
          </Text>
        </View>
      </Row>
      <Row wrap testID="standing">
        <StageBadge stage={applicant.stage} />
        {identity && (
          <Badge
            icon={identity === 'passed' ? mdiShieldCheck : mdiShieldAlert}
            {...identityBadge(identity)}
          />
        )}
        {applicant.fit_score !== null && <Badge label={`Fit ${applicant.fit_score}`} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
