import type { WalkerReport } from '@domain/schemas/report';

import type { ReportRepository } from '@/services/editor/report-repository';
import type { Observer } from '@/services/firestore-access';

import { FakeSubscription } from './fake-subscription';

export class FakeReportRepository implements ReportRepository {
  readonly openReports = new FakeSubscription<WalkerReport[]>();

  subscribeToOpenReports(observer: Observer<WalkerReport[]>) {
    return this.openReports.subscribe(observer);
  }

  async closeReports(reportIds: readonly string[]) {
    this.openReports.emit(
      (this.openReports.value ?? []).filter(({ id }) => !reportIds.includes(id)),
    );
  }
}
