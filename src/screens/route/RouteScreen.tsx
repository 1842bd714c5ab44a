import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findCandidateIndex, getRoutePriority, type RoutePriority } from '@domain/navigation/walk';
import type { RouteCandidate } from '@domain/schemas/route';

import { ArrivalCheckSwitch } from '@/components/check/ArrivalCheckSwitch';
import { FollowerPicker } from '@/components/followers/FollowerPicker';
import { MapTopBar } from '@/components/map/MapTopBar';
import { ActiveSosNotice } from '@/components/route/ActiveSosNotice';
import { DestinationNotices } from '@/components/route/DestinationNotices';
import { OriginNotice } from '@/components/route/OriginNotice';
import { RouteChoices } from '@/components/route/RouteChoices';
import { RouteHeader } from '@/components/route/RouteHeader';
import { RoutePreviewMap } from '@/components/route/RoutePreviewMap';
import { RouteStatus } from '@/components/route/RouteStatus';
import { TurnList } from '@/components/route/TurnList';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetHandle } from '@/components/ui/Sheet';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { SPACING } from '@/constants/theme';
import { useArrivalCheck } from '@/hooks/check/use-arrival-check';
import { useFollowerChoice } from '@/hooks/followers/use-follower-choice';
import { useFollowers } from '@/hooks/followers/use-followers';
import { useRouteOptions } from '@/hooks/route/use-route-options';
import { useAction } from '@/hooks/ui/use-action';
import { useIsShortScreen } from '@/hooks/ui/use-screen-size';
import { useAppStore } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';
import type { RouteParams } from '@/types/route-navigation';

import { useSavedChoices } from './use-saved-choices';

/** Three routes fit above the followers and the arrival check on a phone of common size. */
const MAX_SHEET_HEIGHT_RATIO = 0.68;

export function RouteScreen({ route: { params } }: StackScreenProps<'Route'>) {
  // A new start or destination begins again with no plan and no choice.
  return <RoutePlanner key={JSON.stringify(params)} params={params} />;
}

/** When the routes are planned again, the choice of safest or fastest carries over. */
function useRouteChoice(candidates: readonly RouteCandidate[], priority: RoutePriority = 'safest') {
  const [choice, setChoice] = useState<{ route?: RouteCandidate; priority: RoutePriority }>({
    priority,
  });
  const index = candidates.findIndex((route) => route === choice.route);
  return {
    priority: choice.priority,
    chosenIndex: index >= 0 ? index : findCandidateIndex(candidates, choice.priority),
    chooseRoute: (chosenIndex: number) =>
      setChoice({
        route: candidates[chosenIndex],
        priority: getRoutePriority(candidates, chosenIndex),
      }),
    resetChoice: () => setChoice({ priority: 'safest' }),
  };
}

function RoutePlanner({ params }: { params: RouteParams }) {
  const { destination, savedPlaceKind } = params;
  const navigation = useNavigation();
  const { lastChoices, saveChoices } = useSavedChoices(savedPlaceKind);
  const { planning, origin, request, isStepFree, replan } = useRouteOptions(
    params,
    lastChoices?.isThroughCentre,
  );
  const options = planning.status === 'ready' ? planning.options : null;
  const { chosenIndex, priority, chooseRoute, resetChoice } = useRouteChoice(
    options?.candidates ?? [],
    lastChoices?.priority,
  );
  const route = options?.candidates[chosenIndex];
  const startWalk = useAppStore('walk', (state) => state.start);
  const arrivalCheck = useArrivalCheck(lastChoices?.hasArrivalCheck);
  const followerChoice = useFollowerChoice(lastChoices?.followerLinkIds);
  const { authorizeFollowers, followedWalk } = useFollowers();
  const sheetRef = useRef<SheetHandle>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  // With the map's own margin, this keeps the line below the top bar. A pin may reach up into it.
  const paddingTop = useSafeAreaInsets().top + (useIsShortScreen() ? 0 : SPACING.xxxl);
  const chooseStart = () => navigation.navigate('Search', { startFor: params });

  const starting = useAction(async () => {
    if (!request || !options || !route) return;
    const { followerLinkIds } = followerChoice;
    if (!(await authorizeFollowers(followerLinkIds))) return;
    const walk = { destinationLabel: destination.label, durationS: route.durationS };
    if (!(await arrivalCheck.startIfEnabled(walk))) return;
    const { isSafeSpace, preferences } = request;
    const offer = { ...options, plannedFrom: params.origin ? null : request.origin };
    startWalk({ destination, isSafeSpace, preferences }, offer, chosenIndex);
    followedWalk.setFollowers(followerLinkIds);
    const { isThroughCentre } = preferences;
    saveChoices({
      followerLinkIds,
      hasArrivalCheck: arrivalCheck.isEnabled,
      priority,
      isThroughCentre,
    });
  });

  const footer = options && (
    <>
      <FollowerPicker choice={followerChoice} />
      {/* A route with no plan means that the server is unreachable, or that an SOS is active. */}
      {(options.planId || arrivalCheck.isEnabled) && (
        <ArrivalCheckSwitch arrivalCheck={arrivalCheck} />
      )}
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
        origin={params.origin}
        candidates={options?.candidates}
        chosenIndex={chosenIndex}
        padding={{ top: paddingTop, bottom: sheetHeight }}
        onChoose={chooseRoute}
      />
      <MapTopBar />
      <Sheet
        ref={sheetRef}
        footer={footer}
        maxHeightRatio={MAX_SHEET_HEIGHT_RATIO}
        details={route && <TurnList destination={destination} route={route} />}
        onHeightChange={setSheetHeight}
      >
        <RouteHeader
          destinationLabel={
            savedPlaceKind ? SEARCH_STRINGS.savedPlaces.names[savedPlaceKind] : destination.label
          }
          isStepFree={isStepFree}
          onStepFreeChange={() => replan({ allowsSteps: false })}
          onToggleTurns={route && (() => sheetRef.current?.toggleDetails())}
        />
        <ActiveSosNotice />
        <OriginNotice origin={origin} label={params.origin?.label} onChooseStart={chooseStart} />
        <RouteStatus planning={planning} onChooseStart={chooseStart} onReplan={replan} />
        {route && <DestinationNotices params={params} route={route} />}
        {options && (
          <RouteChoices
            options={options}
            chosenIndex={chosenIndex}
            onChoose={chooseRoute}
            onPlanThroughCentre={() => {
              resetChoice();
              replan({ isThroughCentre: true });
            }}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
