import type { ReactNode } from 'react';
import { Card } from './Card';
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
  /** Starts each state with a feature card, which overlaps the header of a `HomeScreenLayout`. */
  home?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever there is data, so a failed refresh never hides cached content. */
export function QueryState<Data>({
  query,
  skeleton,
  compact = false,
  home = false,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) {
    return skeleton ?? <SkeletonList featureCard={home} rowCount={compact ? 2 : undefined} />;
  }

  const errorState = <ErrorState compact={compact} error={query.error} onRetry={query.refetch} />;
  return home ? <Card variant="feature">{errorState}</Card> : errorState;
}
