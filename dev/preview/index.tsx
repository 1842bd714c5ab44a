import { registerRootComponent } from 'expo';

import { Workbench } from '../panel/Workbench';
import { parseStackAddress } from '../stack-address';
import { ignoreCollapsableError } from './ignore-collapsable-error';
import { launchApp } from './launch-app';

const MIN_WORKBENCH_WIDTH = 820;

const address = parseStackAddress(window.location.href);

// The workbench loads this entry again in a frame as narrow as a phone.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH && window.self === window.top) {
  registerRootComponent(() => <Workbench address={address} />);
} else {
  ignoreCollapsableError();
  void launchApp(address);
}
