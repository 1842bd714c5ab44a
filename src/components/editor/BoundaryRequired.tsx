import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { EDITOR_STRINGS } from '@/constants/strings/editor';

const strings = EDITOR_STRINGS.feature;

/** Replaces a screen that cannot work until the town has a boundary. */
export function BoundaryRequired({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={title} navigationAction="back">
      <EmptyState
        icon="vector-polygon"
        title={strings.noBoundaryTitle}
        message={strings.noBoundaryMessage}
        action={{
          label: strings.drawBoundary,
          onPress: () => navigation.navigate('EditorBoundary'),
        }}
      />
    </Screen>
  );
}
