import { mdiFileDocument } from '@mdi/js';
import { Button } from '../Button';
import { Disc } from '../Disc';
import { ErrorNotice } from '../ErrorNotice';
import { ListRow } from '../ListRow';

/** A resume, `{ key, name }`, with a button that opens it. `opening` comes from useOpenResume. */
export function ResumeRow({ resume, subtitle, opening }) {
  const action = (
    <Button
      compact
      kind="raised"
      label="Open"
      spokenLabel="Open resume"
      busy={opening.isPending}
      onPress={() => opening.mutate(resume)}
    />
  );
  return (
    <>
      <ListRow
        leading={<Disc icon={mdiFileDocument} />}
        title={resume.name}
        subtitle={subtitle}
        action={action}
      />
      <ErrorNotice error={opening.error} />
    </>
  );
}
