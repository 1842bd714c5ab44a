import { setUpTestServer } from '../functions/support/test-server';
import { defineCallableGuardTests } from './support/callable-guards';

defineCallableGuardTests(setUpTestServer());
