import { useNavigation } from '@react-navigation/native';

import { ReportsRow } from '@/components/reports/ReportsRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';

const { rows } = PARTNERSHIP_STRINGS;

export function PartnershipMenu() {
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <ListRow icon="map" {...rows.editor} onPress={() => navigate('Editor')} />
      <ReportsRow />
      <ListRow icon="lightbulb-off" {...rows.gaps} onPress={() => navigate('LightingGaps')} />
      <ListRow
        icon="history"
        tone="info"
        {...rows.changes}
        onPress={() => navigate('PartnershipChanges')}
      />
      <ListRow
        icon="card-account-details"
        tone="guardian"
        {...rows.details}
        onPress={() => navigate('PartnershipDetails')}
      />
      <ListRow
        icon="account-group"
        tone="guardian"
        {...rows.editors}
        onPress={() => navigate('EditorAccounts')}
      />
    </ListGroup>
  );
}
