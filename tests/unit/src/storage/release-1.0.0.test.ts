import { createStores } from '@/stores/create-stores';

import { buildUser } from '../../../support/builders';
import { createFakeServices } from '../../../support/fake-services';
import { advanceTime, neverSettle } from '../../../support/launch-app';

/** AsyncStorage in release 1.0.0's format, which has no `device.id`. Never update it to a newer schema. */
const STORED_ITEMS = {
  'waylight.personal.session': `{"formatVersion":1,"value":{
    "user":{"displayName":"Alex","phone":"07700 900456","pushHandle":"handle-1","voiceEnabled":true,
      "voicePhrase":"purple umbrella","defaultCheckMinutes":45,"id":"walker",
      "email":"alex@example.test","role":"walker","createdAt":1799000000000},
    "isEmailVerified":true,"hasEditorClaim":false}}`,
  'waylight.personal.contacts': `{"formatVersion":1,"value":[
    {"id":"link-mum","ownerId":"walker","name":"Mum","email":"mum@example.test",
      "phone":"07700 900123","contactUserId":"mum","status":"accepted","shareLocation":true,
      "createdAt":1799000100000,"invitationState":"sent","ownerName":"Alex",
      "ownerPhone":"07700 900456","canWatch":true,
      "sos":{"sosId":"sos-0","state":"resolved","trigger":"voice","triggeredAt":1799500000000,
        "isPractice":false,"note":null,"alertedAt":1799500005000,"resolvedAt":1799500600000,
        "acknowledgedAt":1799500060000}},
    {"id":"link-tom","ownerId":"walker","name":"Tom","email":"tom@example.test","phone":null,
      "contactUserId":null,"status":"invited","shareLocation":false,"createdAt":1799000200000,
      "invitationState":"sent","ownerName":"Alex","ownerPhone":null,"canWatch":false,"sos":null}]}`,
  'waylight.personal.sos': `{"formatVersion":1,"value":{
    "intent":"alert","rejection":null,"hasOpenedComposer":true,"isDismissed":false,"sosId":"sos-1",
    "practiceContactLinkIds":null,"serverState":null,"lastTriggerId":"sos-1",
    "knownTriggerIds":["sos-1"],"unconfirmedPress":{"id":"sos-1","pressedAt":1800043140000,
      "trigger":"button","practiceContactLinkIds":null}}}`,
  'waylight.personal.sosCommands': `{"formatVersion":1,"value":[
    {"id":"sos-1","pressedAt":1800043140000,"trigger":"button","practiceContactLinkIds":null,
      "kind":"activate"}]}`,
  'waylight.personal.check': `{"formatVersion":1,"value":{
    "id":"check-1","userId":"walker","durationMin":45,"startedAt":1800042600000,
    "dueAt":1800045300000,"note":"Red coat","state":"running","sosId":null,
    "extensionIds":["extension-1"],"isArrivalCheck":false}}`,
};

function parseStoredValue(name: 'session' | 'contacts' | 'sos' | 'check') {
  return JSON.parse(STORED_ITEMS[`waylight.personal.${name}`]).value;
}

/** Launches with a server that has not responded, so that the state comes from storage alone. */
async function launchFromStoredItems() {
  const services = createFakeServices(buildUser(), Object.entries(STORED_ITEMS));
  services.users.subscribeToUser = () => () => undefined;
  services.auth.refreshAccount = neverSettle;
  services.functions.handlers.activateSos = neverSettle;
  services.device.createId = () => 'new-id';
  const stores = createStores(services);
  await advanceTime();
  return { services, stores };
}

describe('a launch from the storage of release 1.0.0', () => {
  it('opens the session as not expired', async () => {
    const { stores } = await launchFromStoredItems();

    expect(stores.session.getState()).toMatchObject({
      session: parseStoredValue('session'),
      status: 'authenticated',
    });
  });

  it('opens the contacts', async () => {
    const { stores } = await launchFromStoredItems();

    expect(stores.contacts.getState().contacts).toMatchObject(parseStoredValue('contacts'));
  });

  it('opens the unsent SOS', async () => {
    const { stores } = await launchFromStoredItems();

    expect(stores.sos.getState()).toMatchObject({ sos: parseStoredValue('sos'), phase: 'sending' });
  });

  it('sends the queued SOS with its age and a new device id', async () => {
    const { services } = await launchFromStoredItems();

    expect(services.functions.getRequests('activateSos')).toMatchObject([
      { sosId: 'sos-1', trigger: 'button', elapsedMs: 60_000, deviceId: 'new-id' },
    ]);
  });

  it('opens the running check', async () => {
    const { stores } = await launchFromStoredItems();

    expect(stores.check.getState().runningCheck).toMatchObject(parseStoredValue('check'));
  });
});
