import type { FilePicker, FileSharer } from '@/services/device';
import type { KeyValueStorage } from '@/storage/stored-value';

import { createFakeDevice } from '../fakes/fake-device';
import type { PhoneSettings } from './phone-settings';

/** Session storage belongs to one window and survives a reload, so each window is one phone. */
const windowStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null,
        );
      });
      input.click();
    }),
};

/** A download stands in for the share sheet. */
const browserFileSharer: FileSharer = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

export function createPreviewDevice() {
  return {
    ...createFakeDevice(),
    storage: windowStorage,
    secureStorage: windowStorage,
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
  };
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;

/** Returns the settings that the app itself changes, through the permission prompts. */
export function readPermissions({ location, notifier, speechRecognizer }: PreviewDevice) {
  return {
    locationPermission: location.permissions.foreground,
    backgroundPermission: location.permissions.background,
    notificationPermission: notifier.permission,
    microphonePermission: speechRecognizer.permission,
  } satisfies Partial<PhoneSettings>;
}

export function configureDevice(device: PreviewDevice, settings: PhoneSettings): void {
  const { location, network, notifier, speechRecognizer } = device;
  const { promptResponse } = settings;
  location.permissions = {
    foreground: settings.locationPermission,
    background: settings.backgroundPermission,
    isPrecise: settings.isPrecise,
    isServiceEnabled: settings.isLocationEnabled,
  };
  location.promptResponses = { foreground: promptResponse, background: promptResponse };
  notifier.permission = settings.notificationPermission;
  notifier.promptResponse = promptResponse;
  speechRecognizer.permission = settings.microphonePermission;
  speechRecognizer.promptResponse = promptResponse;
  device.platform = settings.platform;
  device.battery.level = settings.batteryLevel;

  const isOnline = settings.connection !== 'offline';
  if (network.isOnline !== isOnline) network.setOnline(isOnline);
}
