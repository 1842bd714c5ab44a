import type { PublicSafeSpace, PublicSafeSpaceList } from '@domain/schemas/public-safe-spaces';

import type { SafeSpaceDirectory } from '@/services/help/safe-space-directory';
import { ConnectionError } from '@/utils/connection-error';

export class FakeSafeSpaceDirectory implements SafeSpaceDirectory {
  /** Null makes each request fail. */
  safeSpaces: PublicSafeSpace[] | null = [];
  closures: PublicSafeSpaceList['closures'] = [];

  async fetchSafeSpaces() {
    if (!this.safeSpaces) throw new ConnectionError('listSafeSpaces is unreachable');
    return { safeSpaces: this.safeSpaces, closures: this.closures };
  }
}
