import type { Firestore } from 'firebase/firestore';

import type { FunctionsClient } from './functions-client';

export type RouteProvider = object;

export function createRouteProvider(
  _firestore: Firestore,
  _functions: FunctionsClient,
): RouteProvider {
  return {};
}
