import { bundledTown } from '../../bundled-town';
import { createSandboxGateway } from './sandbox-gateway';

export const gateway = createSandboxGateway({
  town: bundledTown,
  loadBasemap: () => require('../../town/basemap.json'),
});
