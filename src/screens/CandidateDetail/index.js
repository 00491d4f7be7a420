import { mdiDotsVertical } from '@mdi/js';
import { useState } from 'react';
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
  { value: 'resume', label: 'Resume', Content: ResumeTab },
  { value: 'videos', label: 'Videos', Content: VideosTab },
  { value: 'results', label: 'Results', Content: ResultsTab },
  { value: 'history', label: 'History', Content: HistoryTab },
];

export function CandidateDetail({ route }) {
  const go = useGo();
  const query = useApplicant(route.params.applicationId);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const applicant = query.data;
  const selectedTab = TABS.find(({ value }) => value === route.params.tab) ?? TABS[0];
  const { Content } = selectedTab;
  const menu = applicant && { icon: mdiDotsVertical, label: 'More', onPress: () => setMenuOpen(true) };

  async function selectTab(tab) {
    await go.setParamsAfterPaint({ tab });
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
