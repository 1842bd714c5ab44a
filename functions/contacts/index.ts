import { defineCallable } from '../common/define-callable';
import { EMAIL_OPTIONS } from '../common/deploy-parameters';
import type { FunctionDependencies } from '../dependencies';
import { answerInvitation, stopFollowing } from './answer-invitation';
import {
  addContact,
  removeContact,
  resendInvitation,
  setContactSharing,
  updateContact,
} from './manage-contacts';
import { sendLocationMessage } from './send-location-message';
import { syncContactLinks } from './sync-contact-links';

export function createContactFunctions(dependencies: FunctionDependencies) {
  return {
    addContact: defineCallable(dependencies, 'addContact', addContact, EMAIL_OPTIONS),
    updateContact: defineCallable(dependencies, 'updateContact', updateContact, EMAIL_OPTIONS),
    setContactSharing: defineCallable(dependencies, 'setContactSharing', setContactSharing),
    removeContact: defineCallable(dependencies, 'removeContact', removeContact),
    resendInvitation: defineCallable(
      dependencies,
      'resendInvitation',
      resendInvitation,
      EMAIL_OPTIONS,
    ),
    answerInvitation: defineCallable(dependencies, 'answerInvitation', answerInvitation),
    stopFollowing: defineCallable(dependencies, 'stopFollowing', stopFollowing),
    syncContactLinks: defineCallable(dependencies, 'syncContactLinks', syncContactLinks),
    sendLocationMessage: defineCallable(
      dependencies,
      'sendLocationMessage',
      sendLocationMessage,
      EMAIL_OPTIONS,
    ),
  };
}
