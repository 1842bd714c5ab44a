import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { type PartnershipDetails, publicPartnershipSchema } from '@domain/schemas/partnership';

import { useAppStore, useServices } from '@/hooks/use-app-context';
import { createSavedDetails } from '@/storage/partnership/saved-details';
import { selectAuthenticatedUserId } from '@/stores/account/session-selectors';
import { isExpectedError } from '@/utils/format-error';
import { logFailure } from '@/utils/log-failure';

/**
 * Gives the saved details at once, and refreshes them whenever the calling screen comes into view.
 * It is undefined while they are unknown, and null when the partnership has entered none.
 */
export function usePartnershipDetails(): PartnershipDetails | null | undefined {
  const { device, partnership } = useServices();
  const isAuthenticated = useAppStore('session', selectAuthenticatedUserId) !== undefined;
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isFocused = useIsFocused();
  const stored = useMemo(() => createSavedDetails(device.storage), [device]);
  const [result, setResult] = useState<{ details: PartnershipDetails | null } | null>(null);

  useEffect(() => {
    void stored.load().then((saved) => setResult((current) => current ?? saved));
  }, [stored]);

  useEffect(() => {
    if (!isFocused || !isOnline) return;
    (isAuthenticated ? partnership.readDetails() : partnership.fetchPublicDetails())
      .then((details) => {
        const fetched = publicPartnershipSchema.parse({ details });
        setResult(fetched);
        return stored.save(fetched);
      })
      .catch((error: unknown) => {
        if (!isExpectedError(error)) logFailure('refreshPartnershipDetails')(error);
      });
  }, [isAuthenticated, isFocused, isOnline, partnership, stored]);

  return result?.details;
}
