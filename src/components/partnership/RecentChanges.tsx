import type { FeatureImport } from '@domain/schemas/editor';
import type { EditorChange } from '@domain/schemas/partnership';
import { MINUTE_MS } from '@domain/time';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ServerDataPlaceholder } from '@/components/ui/ServerDataPlaceholder';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { IMPORT_STRINGS } from '@/constants/strings/editor-import';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { useEditorNames } from '@/hooks/editor/use-editor-names';
import { useNow } from '@/hooks/ui/use-now';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useServices } from '@/hooks/use-app-context';
import { formatPastDay } from '@/utils/format-day';
import { formatClockTime } from '@/utils/format-time';

const strings = PARTNERSHIP_STRINGS.changes;
const MAX_CHANGE_COUNT = 50;
const APPEARANCE_BY_SUBJECT = {
  ...FEATURE_APPEARANCE,
  closure: { icon: 'road-variant', tone: 'danger' },
  boundary: { icon: 'vector-polygon', tone: 'accent' },
  details: { icon: 'card-account-details', tone: 'guardian' },
} as const;

function buildRow(
  entry: EditorChange | FeatureImport,
  editorName: string,
  time: string,
): ListRowProps {
  if ('fileName' in entry) {
    const author = IMPORT_STRINGS.history.describeAuthor(entry.state, editorName);
    const subtitle = `${author} · ${time}\n${IMPORT_STRINGS.describeCounts(entry)}`;
    return { icon: 'upload', tone: 'info', title: entry.fileName, subtitle };
  }
  const { icon, tone } = APPEARANCE_BY_SUBJECT[entry.subject];
  const isOffMap = entry.action === 'deleted' || entry.action === 'deactivated';
  return {
    icon,
    tone: isOffMap ? 'neutral' : tone,
    title: strings.describeTitle(entry),
    subtitle: `${strings.describeAction(entry.action, editorName)} · ${time}`,
  };
}

export function RecentChanges() {
  const { editor, partnership, town } = useServices();
  const { timeZone } = town.config;
  const now = useNow(MINUTE_MS);
  const getEditorName = useEditorNames();
  const request = useServerData(async () => {
    const [changes, imports] = await Promise.all([
      partnership.listChanges(MAX_CHANGE_COUNT),
      editor.listImports(),
    ]);
    return [...changes, ...imports]
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(0, MAX_CHANGE_COUNT);
  });
  const entries = request.value;

  if (!entries) return <ServerDataPlaceholder request={request} rowCount={4} />;
  if (entries.length === 0) return <EmptyState isCompact icon="history" {...strings.empty} />;
  return (
    <ListGroup>
      {entries.map((entry) => {
        const { id, updatedBy, updatedAt } = entry;
        const time = `${formatPastDay(updatedAt, now, timeZone)}, ${formatClockTime(updatedAt, timeZone)}`;
        return <ListRow key={id} {...buildRow(entry, getEditorName(updatedBy), time)} />;
      })}
    </ListGroup>
  );
}
