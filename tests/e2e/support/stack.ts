import { getAdminClients } from '../../../dev/admin-clients';
import { getServerUrl, parseStackAddress } from '../../../dev/stack-address';

export const STACK_ADDRESS = parseStackAddress(process.env.STACK_URL);
export const APP_URL = getServerUrl(STACK_ADDRESS, 'app');
export const { auth, firestore } = getAdminClients(STACK_ADDRESS);
