import type { PlanUpdate } from '@domain/navigation/walk-events';
import type { CallableInput } from '@domain/schemas/callables';
import type { RoutePlan } from '@domain/schemas/route';

import type { RouteProvider } from '@/services/route/route-provider';
import { ConnectionError } from '@/utils/connection-error';

export class FakeRouteProvider implements RouteProvider {
  /** The response to every request. Null fails as it would with the server unreachable. */
  response: RoutePlan | Error | null = null;
  readonly requests: CallableInput<'planRoute'>[] = [];
  /** What has been written back to each plan, by id. */
  readonly planUpdates: Record<string, PlanUpdate> = {};

  async planRoute(request: CallableInput<'planRoute'>) {
    this.requests.push(request);
    if (!this.response) throw new ConnectionError('planRoute is unreachable');
    if (this.response instanceof Error) throw this.response;
    return this.response;
  }

  async updatePlan(planId: string, update: PlanUpdate) {
    this.planUpdates[planId] = { ...this.planUpdates[planId], ...update };
  }
}
