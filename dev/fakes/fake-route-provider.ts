import type { Coordinates } from '@domain/geometry/coordinates';
import type { Destination, RoutePlan } from '@domain/schemas/route';

import type { RouteProvider } from '@/services/route/route-provider';
import { ConnectionError } from '@/utils/connection-error';

export class FakeRouteProvider implements RouteProvider {
  /** The answer to every request. Null fails as it would with the server unreachable. */
  answer: RoutePlan | Error | null = null;
  readonly requests: { origin: Coordinates; destination: Destination }[] = [];
  /** What has been written back to each plan, by id. */
  readonly planUpdates: Record<string, Partial<RoutePlan>> = {};

  async planRoute({ lat, lon }: Coordinates, destination: Destination) {
    this.requests.push({ origin: { lat, lon }, destination });
    if (!this.answer) throw new ConnectionError('planRoute is unreachable');
    if (this.answer instanceof Error) throw this.answer;
    return this.answer;
  }

  async startPlan(planId: string, chosenIndex: number, startedAt: number) {
    this.planUpdates[planId] = { state: 'active', chosenIndex, startedAt };
  }

  async endPlan(planId: string, state: 'arrived' | 'cancelled') {
    this.planUpdates[planId] = { ...this.planUpdates[planId], state };
  }
}
