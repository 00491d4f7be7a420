import { mdiCloudOffOutline } from '@mdi/js';
import { formatRecent } from '../../utils/time';
import { Empty } from '../Empty';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';

/** Renders a query's loading, error or offline state. `noun` names the cached data; `onBack` leaves a deleted record. */
export function ReadStatus({ query, noun = 'a copy', rows, onBack }) {
  const { data, error } = query;
  if (!error) return data === undefined ? <Skeleton rows={rows} /> : null;
  if (error.code === 'not_found') {
    return <Empty message={error.message} action={onBack && { label: 'Go back', onPress: onBack }} />;
  }

  // Read only on error: the query re-renders its screen whenever a property that was read changes.
  const { dataUpdatedAt, isFetching, refetch } = query;
  const cacheMessage = data === undefined ? undefined : `Showing ${noun} from ${formatRecent(dataUpdatedAt)}`;
  if (error.code !== 'offline') {
    return <ErrorNotice error={error} message={cacheMessage} busy={isFetching} onRetry={refetch} />;
  }
  return (
    <Notice
      icon={mdiCloudOffOutline}
      title="You are offline"
      message={cacheMessage ?? 'Check your connection'}
      action={{ label: 'Retry', busy: isFetching, onPress: refetch }}
    />
  );
}
