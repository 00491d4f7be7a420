import { mdiFileCheck, mdiFileDocumentOutline, mdiTrayArrowUp } from '@mdi/js';
import { AnalysisError } from '../../components/AnalysisError';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Disc } from '../../components/Disc';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Working } from '../../components/Working';
import { Filled } from './Filled';

export function UploadPanel({ filling }) {
  const { filled } = filling;
  const { upload, isPending, fileName, error, retry } = filling.upload;
  if (isPending) return <Working step={`Reading ${fileName}`} />;
  return (
    <>
      {filled?.source === 'upload' ? (
        <Filled icon={mdiFileCheck} title={filled.fileName} verb="Read" filled={filled}>
          <IconButton icon={mdiTrayArrowUp} label="Choose another file" onPress={upload} />
        </Filled>
      ) : (
        <Block>
          <ListRow
            leading={<Disc icon={mdiFileDocumentOutline} />}
            title="Start from a job description"
            subtitle="A PDF or DOCX, up to 5 MB. The file is read and not kept."
          />
          <Button compact kind="second" label="Choose a file" icon={mdiTrayArrowUp} onPress={upload} />
        </Block>
      )}
      <AnalysisError error={error} onRetry={retry} />
    </>
  );
}
