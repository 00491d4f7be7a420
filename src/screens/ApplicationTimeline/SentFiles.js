import { Block } from '../../components/Block';
import { ResumeRow } from '../../components/ResumeRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { VideoPlayer } from '../../components/VideoPlayer';
import { useOpenResume } from '../../hooks/useOpenResume';
import { useSignedUrl } from '../../hooks/useSignedUrl';

export function SentFiles({ application: { introVideoKey, resumeKey, resumeName } }) {
  const source = useSignedUrl('videos', introVideoKey);
  const opening = useOpenResume();
  return (
    <Section title="What you sent">
      <Block>
        <VideoPlayer label="Intro video" source={source} />
        {resumeKey ? (
          <ResumeRow resume={{ key: resumeKey, name: resumeName }} subtitle="Resume" opening={opening} />
        ) : (
          <Text variant="caption">You applied without a resume.</Text>
        )}
      </Block>
    </Section>
  );
}
