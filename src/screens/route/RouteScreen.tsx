import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArrivalCheckSwitch } from '@/components/check/ArrivalCheckSwitch';
import { MapTopBar } from '@/components/map/MapTopBar';
import { RouteChoices } from '@/components/route/RouteChoices';
import { RoutePreviewMap } from '@/components/route/RoutePreviewMap';
import { RouteStatus } from '@/components/route/RouteStatus';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';
import { useArrivalCheck } from '@/hooks/check/use-arrival-check';
import { useRouteOptions } from '@/hooks/route/use-route-options';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';
import type { RouteParams } from '@/types/route-navigation';

export function RouteScreen({ route: { params } }: StackScreenProps<'Route'>) {
  // A new start or destination begins again with no plan and no choice.
  return <RoutePlanner key={JSON.stringify(params)} params={params} />;
}

function RoutePlanner({ params }: { params: RouteParams }) {
  const { destination, origin, isSafeSpace = false } = params;
  const navigation = useNavigation();
  const { planning, retry } = useRouteOptions(params);
  const startWalk = useAppStore('walk', (state) => state.start);
  const arrivalCheck = useArrivalCheck();
  const [chosenIndex, setChosenIndex] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  // The top bar's buttons cover only the corners, so the route may reach up between them.
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  const options = planning.status === 'ready' ? planning.options : null;
  const chooseStart = () => navigation.navigate('Search', { startFor: params });

  const starting = useAction(async () => {
    const route = options?.candidates[chosenIndex];
    if (!options || !route) return;
    const walk = { destinationLabel: destination.label, durationS: route.durationS };
    if (await arrivalCheck.startIfEnabled(walk)) {
      startWalk({ destination, isSafeSpace }, options, chosenIndex);
    }
  });

  const footer = options && (
    <>
      {/* A route with no plan means that the server is unreachable, or that an SOS is active. */}
      {options.planId && <ArrivalCheckSwitch arrivalCheck={arrivalCheck} />}
      <Button
        icon="walk"
        label={ROUTE_STRINGS.startWalking}
        isLoading={starting.isPending}
        onPress={starting.run}
      />
    </>
  );

  return (
    <View style={styles.screen}>
      <RoutePreviewMap
        destination={destination}
        origin={origin}
        candidates={options?.candidates}
        chosenIndex={chosenIndex}
        padding={{ top: paddingTop, bottom: sheetHeight }}
        onChoose={setChosenIndex}
      />
      <MapTopBar />
      <Sheet
        title={ROUTE_STRINGS.describeTitle(destination.label)}
        footer={footer}
        onHeightChange={setSheetHeight}
      >
        {origin && (
          <Stack direction="row" style={styles.origin}>
            <Text color="textSecondary" numberOfLines={1} style={styles.originLabel}>
              {ROUTE_STRINGS.describeOrigin(origin.label)}
            </Text>
            <Button
              variant="text"
              size="compact"
              label={ROUTE_STRINGS.changeStart}
              aria-label={ROUTE_STRINGS.changeStartLabel}
              onPress={chooseStart}
            />
          </Stack>
        )}
        <RouteStatus planning={planning} onChooseStart={chooseStart} onRetry={retry} />
        {options && (
          <RouteChoices options={options} chosenIndex={chosenIndex} onChoose={setChosenIndex} />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  origin: { marginTop: -SPACING.xl, marginBottom: -SPACING.md, paddingLeft: SPACING.xs },
  originLabel: { flex: 1 },
});
