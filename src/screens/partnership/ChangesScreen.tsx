import { ExportList } from '@/components/partnership/ExportList';
import { RecentChanges } from '@/components/partnership/RecentChanges';
import { SosButton } from '@/components/sos/SosButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';

const { changes, exports: exportStrings } = PARTNERSHIP_STRINGS;

export function ChangesScreen() {
  return (
    <Screen title={changes.title} navigationAction="back" trailing={<SosButton />}>
      <OfflineNotice message={exportStrings.offline} />
      <SectionHeader title={exportStrings.title} />
      <ExportList />
      <SectionHeader title={changes.listTitle} />
      <RecentChanges />
    </Screen>
  );
}
