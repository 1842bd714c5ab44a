import { html } from 'hono/html';

import { getCachedPartnership } from '../common/partnership-cache';
import type { FunctionDependencies } from '../dependencies';
import { describePartnership } from '../emails/wording';
import type { Html } from './page-layout';

/** It is a region, so a page that was rendered before the details were read gains them on refresh. */
export function renderPartnershipFooter(dependencies: FunctionDependencies): Html {
  const details = getCachedPartnership(dependencies);
  return html`<small class="partnership" data-region="partnership"
    >${details && describePartnership(details)}</small
  >`;
}
