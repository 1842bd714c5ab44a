import { useNavigation } from '@react-navigation/native';

import { MAX_LISTED_REPORT_COUNT } from '@domain/schemas/report';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { useOpenReports } from '@/hooks/reports/use-open-reports';

const strings = REPORT_STRINGS.queue;

export function ReportsRow() {
  const { navigate } = useNavigation();
  const count = useOpenReports().reports?.length ?? 0;
  const label = strings.describeNewCount(count, count === MAX_LISTED_REPORT_COUNT);
  return (
    <ListRow
      icon="flag"
      tone="danger"
      title={strings.title}
      subtitle={strings.subtitle}
      titleAccessory={count > 0 && <Badge tone="danger" label={label} />}
      onPress={() => navigate('EditorReports')}
    />
  );
}
