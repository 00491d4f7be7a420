import { ReadStatus } from '../ReadStatus';

/** Calls `children` with a query's data once there is any, below its loading, failed or offline state. */
export function Loaded({ query, children, ...status }) {
  return (
    <>
      <ReadStatus query={query} {...status} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
