import { useEffect, useState } from 'react';

import type { WalkerReport } from '@domain/schemas/report';

import { useServices } from '@/hooks/use-app-context';

/** `reports` is null until the server has responded. A failed subscription retries by itself. */
export function useOpenReports() {
  const services = useServices();
  const [reports, setReports] = useState<WalkerReport[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(
    () =>
      services.reports.subscribeToOpenReports({
        onValue(value) {
          setReports(value);
          setHasFailed(false);
        },
        onError: () => setHasFailed(true),
      }),
    [services],
  );
  return { reports, hasFailed };
}
