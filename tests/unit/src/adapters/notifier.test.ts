import * as Notifications from 'expo-notifications';

import { createNotifier } from '@/adapters/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const reminder = { id: 'reminder', title: 'Are you OK?', body: 'Two minutes left.', path: 'check' };
const tapResponse = { notification: { request: { content: { data: { path: 'check' } } } } };

function getScheduledRequest() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0];
}

it('schedules after a delay, so a wrong phone clock has no effect', async () => {
  await createNotifier().schedule(reminder, 180_900);

  expect(getScheduledRequest()).toMatchObject({
    identifier: 'reminder',
    trigger: { type: 'timeInterval', seconds: 180, channelId: 'alerts' },
  });
});

it('shows at once when the delay is under a second', async () => {
  await createNotifier().schedule(reminder, 400);

  expect(getScheduledRequest().trigger).toEqual({ channelId: 'alerts' });
});

it.each([
  ['urgent', false],
  ['silent', true],
])(
  'posts an urgent notification on the %s channel when isSilent is %s',
  async (channelId, isSilent) => {
    await createNotifier().schedule({ ...reminder, isUrgent: true, isSilent }, 0);

    expect(getScheduledRequest().trigger).toEqual({ channelId });
  },
);

it('makes no sound for a silent notification', async () => {
  await createNotifier().schedule({ ...reminder, isSilent: true }, 0);

  expect(getScheduledRequest()).toMatchObject({
    content: { sound: false },
    trigger: { channelId: 'silent' },
  });
});

it("lists scheduled and shown notifications, without the location service's", async () => {
  jest
    .mocked(Notifications.getAllScheduledNotificationsAsync)
    .mockResolvedValue([{ identifier: 'reminder' }]);
  jest
    .mocked(Notifications.getPresentedNotificationsAsync)
    .mockResolvedValue([
      { request: { identifier: 'own-sos', content: { data: { path: 'sos' } } } },
      { request: { identifier: 'location-service', content: { data: {} } } },
    ]);

  expect(await createNotifier().listIds()).toEqual(['reminder', 'own-sos']);
});

it('shows notifications while the app is open', async () => {
  createNotifier();
  const { handleNotification } = jest.mocked(Notifications.setNotificationHandler).mock.lastCall[0];

  expect(await handleNotification(tapResponse.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('dismisses a cancelled notification that is already shown', async () => {
  await createNotifier().cancel('reminder');

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder');
});

it('returns the path of the notification that launched the app', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(tapResponse);

  expect(createNotifier().getLaunchPath()).toBe('check');
});

it('reports the path of a tapped notification', () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0](tapResponse);

  expect(listener).toHaveBeenCalledWith('check');
});

it('clears a reported tap, so that it is not the next launch path', () => {
  createNotifier().subscribeToTaps(jest.fn());
  jest.mocked(Notifications.clearLastNotificationResponse).mockClear();

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0](tapResponse);

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
