/** Text that the operating system shows for the app. */
export const SYSTEM_STRINGS = {
  trackingTitle: 'Waylight is using your location',
  trackingBody: 'For a walk, the contacts you share with, a security check or an SOS.',
  alertChannelName: 'Alerts and reminders',
  urgentChannelName: 'Before a check starts an SOS',
  silentChannelName: 'Your own SOS (silent)',
};
