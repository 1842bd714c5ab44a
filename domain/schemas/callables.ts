import type { z } from 'zod';

import { checkCallables } from './check';
import { contactCallables } from './contact';
import { editorCallables } from './editor';
import { followedWalkCallables } from './followed-walk';
import { locationCallables } from './location';
import { partnershipCallables } from './partnership';
import { reportCallables } from './report';
import { routeCallables } from './route';
import { sosCallables } from './sos';
import { accountCallables } from './user';
import { watchCallables } from './watch';

export const FUNCTIONS_REGION = 'europe-west2';

/** The contract between the app and the server: each callable's request and response. */
const CALLABLES = {
  ...accountCallables,
  ...checkCallables,
  ...contactCallables,
  ...editorCallables,
  ...followedWalkCallables,
  ...locationCallables,
  ...partnershipCallables,
  ...reportCallables,
  ...routeCallables,
  ...sosCallables,
  ...watchCallables,
};

export type CallableName = keyof typeof CALLABLES;
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLES)[Name]['request']>;
export type CallableRequest<Name extends CallableName> = z.output<
  (typeof CALLABLES)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.output<
  (typeof CALLABLES)[Name]['response']
>;

type CallableContracts = {
  [Name in CallableName]: {
    request: z.ZodType<CallableRequest<Name>>;
    response: z.ZodType<CallableResponse<Name>>;
  };
};

export function getCallableContract<Name extends CallableName>(
  name: Name,
): CallableContracts[Name] {
  const contracts: CallableContracts = CALLABLES;
  return contracts[name];
}
