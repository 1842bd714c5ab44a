import type { CallableName } from './schemas/callables';

/** The deployed functions that serve callables. Each has its own instances. */
export type CallableGroup = 'safety' | 'routes' | 'general';

/**
 * `safety` is kept warm, and serves each call that an SOS or a check waits for. Keep CPU-bound work
 * out of it, because its requests share one thread.
 */
const GROUP_BY_CALLABLE: Record<CallableName, CallableGroup> = {
  startSos: 'safety',
  activateSos: 'safety',
  cancelSos: 'safety',
  resolveSos: 'safety',
  reportDuress: 'safety',
  startCheck: 'safety',
  confirmCheck: 'safety',
  cancelCheck: 'safety',
  extendCheck: 'safety',
  moveCheckDeadline: 'safety',
  getServerTime: 'safety',
  claimLocationDevice: 'safety',
  createLiveLinks: 'safety',
  getSosDetails: 'safety',
  markAlertSeen: 'safety',
  sendLocationMessage: 'safety',
  updateFollowedWalk: 'safety',

  planRoute: 'routes',
  listLightingGaps: 'routes',

  createProfile: 'general',
  deleteAccount: 'general',
  addContact: 'general',
  updateContact: 'general',
  setContactSharing: 'general',
  removeContact: 'general',
  resendInvitation: 'general',
  respondToInvitation: 'general',
  stopFollowing: 'general',
  syncContactLinks: 'general',
  sendTestAlert: 'general',
  createWalkLink: 'general',
  submitReport: 'general',
  listEditors: 'general',
  setEditorRole: 'general',
};

export function getCallableGroup(name: CallableName): CallableGroup {
  return GROUP_BY_CALLABLE[name];
}

/** Returns the path under the functions' URL, such as `/safety/startSos`. */
export function getCallablePath(name: CallableName): string {
  return `/${getCallableGroup(name)}/${name}`;
}

export function isCallableInGroup(name: string, group: CallableGroup): name is CallableName {
  const groups: Record<string, CallableGroup> = GROUP_BY_CALLABLE;
  return groups[name] === group;
}
