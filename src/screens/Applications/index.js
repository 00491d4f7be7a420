import { AppliedJob } from '../../components/AppliedJob';
import { Block } from '../../components/Block';
import { ChipGroup } from '../../components/ChipGroup';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StageBadge } from '../../components/StageBadge';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { WaitingUploads } from '../../components/WaitingUploads';
import { useUploads } from '../../context/UploadsContext';
import { STAGES } from '../../domain/stages';
import { useGo } from '../../hooks/useGo';
import { useOwnApplications } from '../../hooks/useOwnApplications';
import { formatDay } from '../../utils/time';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...STAGES.map((stage) => ({ value: stage, label: stage })),
];

const isApplication = ({ kind }) => kind === 'application';

export function Applications({ route }) {
  const go = useGo();
  const uploads = useUploads();
  const stage = STAGES.find((known) => known === route.params?.stage);
  const query = useOwnApplications(stage);
  const filterBy = (chosen) => go.setParamsAfterPaint({ stage: chosen });
  const isOnItsWay = uploads.entries.some(({ value }) => isApplication(value));
  const hasNone = !stage && query.data?.pages[0].rows.length === 0;
  const empty = stage
    ? { message: `No applications at ${stage}.`, action: { label: 'Show all', onPress: filterBy } }
    : {
        message: isOnItsWay ? 'Nothing else yet.' : 'No applications yet. Find a job that fits.',
        action: { label: 'Browse jobs', onPress: () => go.to('JobSearch') },
      };
  return (
    <Screen scroll={false} header={<TopBar title="Applications" />}>
      <PagedList
        query={query}
        noun="applications"
        empty={empty}
        header={
          <>
            {!hasNone && <ChipGroup label="Status" options={FILTERS} value={stage} onChange={filterBy} />}
            <WaitingUploads uploads={uploads} only={isApplication} />
          </>
        }
        renderRow={(application) => (
          <Block onPress={() => go.to('ApplicationTimeline', { applicationId: application.id })}>
            <AppliedJob application={application} />
            <Row spread wrap>
              <StageBadge stage={application.stage} />
              <Text variant="caption">{`Updated ${formatDay(application.changedAt)}`}</Text>
            </Row>
          </Block>
        )}
      />
    </Screen>
  );
}
