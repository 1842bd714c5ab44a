import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { EDITOR_STRINGS } from '@/constants/strings/editor';

const strings = EDITOR_STRINGS.setup;

/** Guides the first editor of a new deployment. */
export function SetupSteps({ hasBoundary }: { hasBoundary: boolean }) {
  const navigation = useNavigation();
  return (
    <>
      <Text color="textSecondary">{strings.message}</Text>
      <ListGroup variant="outlined">
        <ListRow
          icon={hasBoundary ? 'check' : 'vector-polygon'}
          tone={hasBoundary ? 'success' : 'accent'}
          title={strings.boundaryTitle}
          subtitle={hasBoundary ? strings.boundaryDone : strings.boundaryPending}
          onPress={() => navigation.navigate('EditorBoundary')}
        />
        <ListRow
          icon="upload"
          title={strings.featuresTitle}
          subtitle={strings.featuresMessage}
          isDisabled={!hasBoundary}
          onPress={() => navigation.navigate('EditorImport')}
        />
      </ListGroup>
      {hasBoundary && <Text variant="strong">{strings.addByHand}</Text>}
    </>
  );
}
