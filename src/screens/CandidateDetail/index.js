import { mdiDotsVertical } from '@mdi/js';
import { memo, useDeferredValue, useState } from 'react';
import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TopBar } from '../../components/TopBar';
import { useApplicant } from '../../hooks/useApplicant';
import { useGo } from '../../hooks/useGo';
import { ApplicantActions } from './ApplicantActions';
import { ApplicantHeading } from './ApplicantHeading';
import { ContactSheet } from './ContactSheet';
import { HistoryTab } from './HistoryTab';
import { ResultsTab } from './ResultsTab';
import { ResumeTab } from './ResumeTab';
import { VideosTab } from './VideosTab';

const TABS = [
  { value: 'resume', label: 'Resume', Content: memo(ResumeTab) },
  { value: 'videos', label: 'Videos', Content: memo(VideosTab) },
  { value: 'results', label: 'Results', Content: memo(ResultsTab) },
  { value: 'history', label: 'History', Content: memo(HistoryTab) },
];

export function CandidateDetail({ route, navigation }) {
  const go = useGo();
  const query = useApplicant(route.params.applicationId);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const applicant = query.data;
  const selectedTab = TABS.find(({ value }) => value === route.params.tab) ?? TABS[0];
  const { Content } = useDeferredValue(selectedTab);
  const menu = applicant && { icon: mdiDotsVertical, label: 'More', onPress: () => setMenuOpen(true) };

  function selectTab(tab) {
    navigation.setParams({ tab });
    query.refetch();
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={<TopBar title="Candidate" onBack={go.back} action={menu} />}
      footer={applicant && <ApplicantActions applicant={applicant} />}
    >
      <ReadStatus query={query} noun="this applicant" onBack={go.back} />
      {applicant && (
        <>
          <ApplicantHeading applicant={applicant} />
          <Segments
            label="About this applicant"
            options={TABS}
            value={selectedTab.value}
            onChange={selectTab}
          />
          <Content applicant={applicant} />
          {isMenuOpen && <ContactSheet applicant={applicant} onClose={() => setMenuOpen(false)} />}
        </>
      )}
    </Screen>
  );
}
