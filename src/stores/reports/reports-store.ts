import { createStore, type StoreApi } from 'zustand/vanilla';

import { DAILY_LIMITS } from '@domain/daily-limits';
import { RefusalError } from '@domain/refusal';
import type { ReportRequest } from '@domain/schemas/report';

import { COMMAND_TIMEOUT_MS, createCommandQueue } from '@/services/command-queue';
import type { Services } from '@/services/create-services';
import {
  createStoredReportRefusals,
  createStoredReports,
  type ReportRefusal,
} from '@/storage/reports/unsent-reports';
import { canSendCommands, runWhileSignedIn } from '@/stores/account/session-scope';
import type { CoreStores } from '@/stores/core-stores';
import type { SosStore } from '@/stores/sos/sos-store';
import { logFailure } from '@/utils/log-failure';

type ReportStatus = 'queued' | 'sent' | RefusalError;

export interface ReportsState {
  statusById: Record<string, ReportStatus>;
  /**
   * The server's refusals that the walker has not yet seen, oldest first. They persist across
   * launches.
   */
  refusals: ReportRefusal[];
  /** Stores the report, and sends it when the server can be reached. */
  submit(report: ReportRequest): void;
  dismissRefusal(reportId: string): void;
}

export function createReportsStore(
  { device, functions }: Services,
  { deviceStatus, session, sos }: Pick<CoreStores, 'deviceStatus' | 'session'> & { sos: SosStore },
): StoreApi<ReportsState> {
  const storedRefusals = createStoredReportRefusals(device.storage);
  const queue = createCommandQueue({
    name: 'Report',
    clock: device.clock,
    storedCommands: createStoredReports(device.storage),
    // An SOS needs the few connections that a phone opens to the server.
    canSend: async () =>
      (await canSendCommands(session)) &&
      deviceStatus.getState().isOnline &&
      !sos.getState().requiresTracking,
    send: (report: ReportRequest, signal) =>
      functions.call('submitReport', report, COMMAND_TIMEOUT_MS, signal),
    onAcknowledged: ({ id }) => setStatus(id, 'sent'),
    onRefused(report, error) {
      setStatus(report.id, error);
      setRefusals([...store.getState().refusals, { report, reason: error.reason }]);
    },
  });

  const store = createStore<ReportsState>(() => ({
    statusById: {},
    refusals: [],
    dismissRefusal,
    submit(report) {
      const { maxCount, reason } = DAILY_LIMITS.report;
      const otherCount = queue.getCommands().filter(({ id }) => id !== report.id).length;
      if (otherCount >= maxCount)
        return setStatus(report.id, new RefusalError(reason, `${maxCount} reports are unsent`));
      dismissRefusal(report.id);
      setStatus(report.id, 'queued');
      queue.enqueue(report);
    },
  }));

  function setStatus(id: string, status: ReportStatus): void {
    store.setState(({ statusById }) => ({ statusById: { ...statusById, [id]: status } }));
  }

  function setRefusals(refusals: ReportRefusal[]): void {
    store.setState({ refusals });
    storedRefusals.save(refusals).catch(logFailure('storeReportRefusals'));
  }

  function dismissRefusal(reportId: string): void {
    const { refusals } = store.getState();
    const otherRefusals = refusals.filter(({ report }) => report.id !== reportId);
    if (otherRefusals.length < refusals.length) setRefusals(otherRefusals);
  }

  void storedRefusals.load().then((stored) => {
    if (stored) store.setState(({ refusals }) => ({ refusals: [...stored, ...refusals] }));
  });
  runWhileSignedIn(session, () => () => {
    queue.clear();
    store.setState({ refusals: [] });
  });
  return store;
}
