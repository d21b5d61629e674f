import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/** The part of a react-query result that the loading and error states read. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** Uses the smaller states, for a section or a sheet. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever there is data, so a failed refresh never hides cached content. */
export function QueryState<Data>({
  query,
  skeleton,
  compact = false,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState compact={compact} error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonList rowCount={compact ? 2 : undefined} />;
}
