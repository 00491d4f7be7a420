import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { privacyNotice } from '../../data/privacyNotice';
import { useGo } from '../../hooks/useGo';

export function Privacy() {
  return (
    <Screen header={<TopBar title="Your data" onBack={useGo().back} />}>
      {privacyNotice.map(({ title, points }) => (
        <Section key={title} title={title}>
          <ListBlock>
            {points.map(([subject, detail]) => (
              <ListRow key={subject} title={subject} subtitle={detail} />
            ))}
          </ListBlock>
        </Section>
      ))}
    </Screen>
  );
}
