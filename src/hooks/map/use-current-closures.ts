import { useShallow } from 'zustand/react/shallow';

import type { StreetClosure } from '@domain/schemas/street-closure';
import { selectCurrentClosures } from '@domain/streets/street-closures';
import { MINUTE_MS } from '@domain/time';

import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';

export function useCurrentClosures(): StreetClosure[] {
  const now = useNow(MINUTE_MS);
  return useAppStore(
    'features',
    useShallow((state) => selectCurrentClosures(state.closures, now)),
  );
}
