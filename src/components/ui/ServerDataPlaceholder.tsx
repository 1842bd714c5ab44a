import type { ServerData } from '@/hooks/ui/use-server-data';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface ServerDataPlaceholderProps {
  request: ServerData<unknown>;
  rowCount: number;
}

/** Shows the loading or error state of `request`, and nothing once it has a value. */
export function ServerDataPlaceholder({ request, rowCount }: ServerDataPlaceholderProps) {
  const { value, errorMessage, reload } = request;
  if (errorMessage) return <ErrorState message={errorMessage} onRetry={reload} />;
  return value === null && <SkeletonList rowCount={rowCount} />;
}
