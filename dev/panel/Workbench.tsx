import './workbench.css';

import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { useCallback, useMemo, useRef } from 'react';

import { createControlClient } from '../control/control-client';
import { loadPhoneSettings } from '../preview/phone-settings';
import { getServerUrl, type StackAddress } from '../stack-address';
import { ActivitySection } from './ActivitySection';
import { LocationSection } from './LocationSection';
import { PermissionsSection, PhoneSection, VoiceSection } from './PhoneSections';
import { ClockSection, LoginSection, PushSection } from './ServerSections';
import { usePolledValue } from './use-polled-value';

const PHONE_POLL_INTERVAL_MS = 150;
const SANDBOX_POLL_INTERVAL_MS = 500;

/** The app runs in a frame, so that its window has a phone's size, with the controls beside it. */
export function Workbench({ address }: { address: StackAddress }) {
  useFonts({ Figtree_500Medium, Figtree_700Bold });
  const frameRef = useRef<HTMLIFrameElement>(null);
  const control = useMemo(
    () => createControlClient(address, loadPhoneSettings().sandboxId),
    [address],
  );
  const readPhone = useCallback(async () => frameRef.current?.contentWindow?.phone, []);
  const phone = usePolledValue(readPhone, PHONE_POLL_INTERVAL_MS);
  const sandbox = usePolledValue(control.getSandbox, SANDBOX_POLL_INTERVAL_MS);
  const props = phone && sandbox && { phone, sandbox, control };

  return (
    <main className="workbench">
      <div className="phone-frame">
        <iframe ref={frameRef} title="Waylight" src={window.location.href} />
        {phone && !phone.device.appLifecycle.isForeground() && (
          <p className="phone-cover">Waylight is in the background</p>
        )}
      </div>
      <div className="panel">
        <header>
          <h1>Waylight preview</h1>
          <button onClick={() => frameRef.current?.contentWindow?.location.replace('/')}>
            Relaunch the app
          </button>
          <a href="/" target="_blank" rel="noreferrer">
            Second phone
          </a>
          <a href={getServerUrl(address, 'inbox')} target="_blank" rel="noreferrer">
            Open the inbox
          </a>
        </header>
        {props ? (
          <div className="panel-columns">
            <div>
              <LoginSection {...props} />
              <LocationSection {...props} />
              <PermissionsSection {...props} />
            </div>
            <div>
              <PhoneSection {...props} />
              <ClockSection {...props} />
              <VoiceSection {...props} />
              <PushSection {...props} />
              <ActivitySection {...props} />
            </div>
          </div>
        ) : (
          <p>Waiting for the app and the dev servers…</p>
        )}
      </div>
    </main>
  );
}
