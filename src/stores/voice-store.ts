import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/create-services';

import type { CoreStores } from './core-stores';
import type { SosStore } from './sos-store';

export function createVoiceStore(_services: Services, _stores: CoreStores & { sos: SosStore }) {
  return createStore(() => ({}));
}
