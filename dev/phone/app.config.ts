// Expo compiles only this file, so the TypeScript import below needs a loader.
import 'tsx/cjs';

import { createNativeConfig } from '../../app.config';

export default createNativeConfig({
  identifier: process.env.APP_IDENTIFIER,
  assetsDirectory: '../../assets',
});
