// What a contact is told after accepting, on the page and in the app.

export const PHONE_PLATFORMS = ['iPhone', 'Android'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export const SILENT_MODE_TITLE = 'Let alerts through at night';
export const SILENT_MODE_INTRODUCTION =
  'An alert is an e-mail, and a phone on silent or Do Not Disturb won’t wake you for it. Change that now, then test it.';

export function buildSilentModeSteps(walkerName: string): Record<PhonePlatform, string[]> {
  return {
    iPhone: [
      'In Mail, open an e-mail from Waylight, tap the sender and choose Add to VIP.',
      'In Settings, open Notifications, then Mail. Give VIP a sound, and switch it off for other mail.',
      'In Settings, open Focus, and allow Mail in Sleep and Do Not Disturb. Use those at night: in Silent mode, e-mail never sounds.',
      `In Contacts, edit ${walkerName} and turn on Emergency Bypass under Ringtone and Text Tone. Their calls and texts then always sound.`,
    ],
    Android: [
      'In your e-mail app’s settings, turn on notifications for all mail, or for a label that holds Waylight’s.',
      'In Settings, open Do Not Disturb, then Apps, and allow those notifications. Use it at night: on mute, e-mail never sounds.',
      `Star ${walkerName} in Contacts. In Do Not Disturb, allow calls and messages from starred contacts.`,
    ],
  };
}
