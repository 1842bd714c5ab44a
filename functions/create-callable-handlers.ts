import { createProfile } from './account/create-profile';
import { deleteAccount } from './account/delete-account';
import { markAlertSeen } from './alerts/mark-delivery-seen';
import {
  cancelCheck,
  confirmCheck,
  extendCheck,
  getServerTime,
  moveCheckDeadline,
  startCheck,
} from './checks/check-callables';
import { type CallableHandlers, requireProfile } from './common/define-callable';
import { respondToInvitation, stopFollowing } from './contacts/invitation-response';
import {
  addContact,
  removeContact,
  resendInvitation,
  setContactSharing,
  updateContact,
} from './contacts/manage-contacts';
import { sendLocationMessage } from './contacts/send-location-message';
import { syncContactLinks } from './contacts/sync-contact-links';
import type { FunctionDependencies } from './dependencies';
import { listEditors, setEditorRole } from './editors/editor-callables';
import { claimLocationDevice } from './location/location-device';
import { createLightingGapsHandler } from './partnership/list-lighting-gaps';
import { submitReport } from './reports/submit-report';
import { createPlanRouteHandler } from './routes/plan-route';
import { createSafetyMapCache } from './routes/safety-map-cache';
import { reportDuress } from './sos/report-duress';
import { activateSos, cancelSos, resolveSos, startSos } from './sos/sos-callables';
import { createWalkLink, updateFollowedWalk } from './walks/walk-callables';
import { createLiveLinks, getSosDetails, sendTestAlert } from './watch/watch-callables';

export function createCallableHandlers(dependencies: FunctionDependencies): CallableHandlers {
  const safetyMapCache = createSafetyMapCache(dependencies.firestore);
  return {
    // These three serve an account that may have no `users` document.
    createProfile,
    deleteAccount,
    getServerTime,

    startSos: requireProfile(startSos),
    activateSos: requireProfile(activateSos),
    cancelSos: requireProfile(cancelSos),
    resolveSos: requireProfile(resolveSos),
    reportDuress: requireProfile(reportDuress),

    startCheck: requireProfile(startCheck),
    confirmCheck: requireProfile(confirmCheck),
    cancelCheck: requireProfile(cancelCheck),
    extendCheck: requireProfile(extendCheck),
    moveCheckDeadline: requireProfile(moveCheckDeadline),

    addContact: requireProfile(addContact),
    updateContact: requireProfile(updateContact),
    setContactSharing: requireProfile(setContactSharing),
    removeContact: requireProfile(removeContact),
    resendInvitation: requireProfile(resendInvitation),
    respondToInvitation: requireProfile(respondToInvitation),
    stopFollowing: requireProfile(stopFollowing),
    syncContactLinks: requireProfile(syncContactLinks),
    sendLocationMessage: requireProfile(sendLocationMessage),

    claimLocationDevice: requireProfile(claimLocationDevice),
    createLiveLinks: requireProfile(createLiveLinks),
    getSosDetails: requireProfile(getSosDetails),
    markAlertSeen: requireProfile(markAlertSeen),
    sendTestAlert: requireProfile(sendTestAlert),

    planRoute: requireProfile(createPlanRouteHandler(dependencies, safetyMapCache)),
    createWalkLink: requireProfile(createWalkLink),
    updateFollowedWalk: requireProfile(updateFollowedWalk),
    submitReport: requireProfile(submitReport),

    listEditors: requireProfile(listEditors),
    setEditorRole: requireProfile(setEditorRole),
    listLightingGaps: requireProfile(createLightingGapsHandler(safetyMapCache)),
  };
}
