import { parseStackAddress } from '../stack-address';
import { launchApp } from './launch-app';

void launchApp(parseStackAddress(window.location.href));
