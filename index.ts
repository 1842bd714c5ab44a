import { createDevice } from '@/adapters/create-device';
import { createFirebaseClients } from '@/adapters/firebase-clients';
import { GoogleMapView } from '@/adapters/map/GoogleMapView';
import { readFirebaseSettings } from '@/constants/config';
import { createServices } from '@/services/create-services';
import { startApp } from '@/start-app';

import { bundledTown } from './bundled-town';

const firebase = createFirebaseClients(readFirebaseSettings());
startApp(createServices(firebase, createDevice(), bundledTown), GoogleMapView);
