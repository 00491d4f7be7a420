import { mdiFileUpload } from '@mdi/js';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Disc } from '../../components/Disc';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { ReplaceResumeSheet } from '../../components/ReplaceResumeSheet';
import { ResumeRow } from '../../components/ResumeRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useToast } from '../../context/ToastContext';
import { useGo } from '../../hooks/useGo';
import { useOpenResume } from '../../hooks/useOpenResume';
import { useResumeUpload } from '../../hooks/useProfile';
import { dotted } from '../../utils/dotted';
import { formatDay } from '../../utils/time';

export function Resume({ profile }) {
  const { resume_key: key, resume_name: name, resume_saved_at: savedAt, resume_feedback: feedback } = profile;
  const go = useGo();
  const toast = useToast();
  const opening = useOpenResume();
  const { upload, replacePrompt, retry, isPending, error } = useResumeUpload(() => toast('Resume saved'));
  return (
    <Section title="Resume">
      {key ? (
        <Block>
          <ResumeRow
            resume={{ key, name }}
            subtitle={dotted(`Added ${formatDay(savedAt)}`, feedback && `Score ${feedback.score}`)}
            opening={opening}
          />
          <Row wrap>
            <Button
              compact
              grow
              label={feedback ? 'See feedback' : 'Get feedback'}
              disabled={isPending}
              onPress={() => go.to('ResumeFeedback', feedback ? undefined : { start: '1' })}
            />
            <Button
              compact
              grow
              kind="raised"
              label="Replace"
              spokenLabel="Replace resume"
              busy={isPending}
              onPress={upload}
            />
          </Row>
        </Block>
      ) : (
        <Block>
          <ListRow
            leading={<Disc icon={mdiFileUpload} />}
            title="No resume yet"
            subtitle="PDF or DOCX, up to 5 MB"
          />
          <Button compact label="Upload resume" busy={isPending} onPress={upload} />
        </Block>
      )}
      <ErrorNotice error={error} onRetry={retry} />
      {replacePrompt && <ReplaceResumeSheet {...replacePrompt} />}
    </Section>
  );
}
