import { ActionButton, Section } from './Controls';
import type { SectionProps } from './section-props';

const MAX_ENTRIES_PER_KIND = 3;

interface ActivityEntry {
  heading: string;
  text: string;
  onTap?: () => void;
}

function listNotifications({ phone }: SectionProps): ActivityEntry[] {
  const { appLifecycle, clock, notifier } = phone.device;
  return [...notifier.notifications.values()]
    .filter(({ showAt }) => showAt <= clock.now())
    .map(({ id, title, body }) => ({
      heading: `Notification: ${title}`,
      text: body,
      onTap() {
        if (!appLifecycle.isForeground()) appLifecycle.setForeground(true);
        notifier.tapNotification(id);
      },
    }));
}

function listEntries(props: SectionProps): ActivityEntry[] {
  const { messaging, speechSynthesizer, systemLinks } = props.phone.device;
  const entriesByKind: ActivityEntry[][] = [
    listNotifications(props),
    messaging.composedTexts.map(({ phones, body }) => ({
      heading: `SMS composer: ${phones.join(', ')}`,
      text: body,
    })),
    messaging.dialledPhones.map((text) => ({ heading: 'Dialler', text })),
    props.sandbox.pushes.map(({ handle, payload, isAccepted }) => ({
      heading: `${isAccepted ? 'Sent' : 'Failed'} ${handle}`,
      text: `${payload.title}. ${payload.body}`,
    })),
    speechSynthesizer.spokenTexts.map((text) => ({ heading: 'Spoken', text })),
    systemLinks.openedTargets.map((text) => ({ heading: 'Opened', text })),
  ];
  return entriesByKind.flatMap((entries) => entries.slice(-MAX_ENTRIES_PER_KIND).reverse());
}

export function ActivitySection(props: SectionProps) {
  const entries = listEntries(props);
  return (
    <Section title="Outside the app">
      {entries.length === 0 && <p>Notifications, texts, calls, pushes and speech appear here.</p>}
      {entries.map(({ heading, text, onTap }, index) => (
        <article key={index}>
          <h3>{heading}</h3>
          <p>{text}</p>
          {onTap && <ActionButton label="Tap" isPrimary onPress={onTap} />}
        </article>
      ))}
    </Section>
  );
}
