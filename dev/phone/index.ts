import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAuthPersistence } from '@/adapters/auth-persistence';
import { createDevice } from '@/adapters/create-device';
import { GoogleMapView } from '@/adapters/map/GoogleMapView';
import { createServices } from '@/services/create-services';
import { startApp } from '@/start-app';

import { bundledTown } from '../../bundled-town';
import { createEmulatorClients } from '../emulator-clients';
import { DEFAULT_SANDBOX_ID, parseStackAddress } from '../stack-address';

const firebase = createEmulatorClients(
  parseStackAddress(process.env.EXPO_PUBLIC_STACK_URL),
  DEFAULT_SANDBOX_ID,
  createAuthPersistence(AsyncStorage),
);
startApp(createServices(firebase, createDevice(), bundledTown), GoogleMapView);
