import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';

const { rows } = PARTNERSHIP_STRINGS;

export function PartnershipMenu() {
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <ListRow icon="map" {...rows.editor} onPress={() => navigate('Editor')} />
      <ListRow
        icon="account-group"
        tone="guardian"
        {...rows.editors}
        onPress={() => navigate('EditorAccounts')}
      />
    </ListGroup>
  );
}
