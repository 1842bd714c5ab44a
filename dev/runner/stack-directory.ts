import path from 'node:path';

import type { StackAddress } from '../stack-address';

/** Returns a path under the ignored directory that holds one stack's bundles, mail and logs. */
export function getStackPath({ basePort }: StackAddress, ...segments: string[]): string {
  return path.join('build', `stack-${basePort}`, ...segments);
}
