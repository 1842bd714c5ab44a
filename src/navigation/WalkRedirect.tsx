import { CommonActions, type NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '@/hooks/use-app-context';

import { navigationRef } from './stack';

type NavigationRoutes = NavigationState['routes'];

/** The screens that lead to a walk. Going back from a walk does not return to them. */
const WALK_SCREENS = ['Search', 'ChooseOnMap', 'Route', 'SafeSpaces', 'Following'];

const isWalkScreen = ({ name }: NavigationRoutes[number]) => WALK_SCREENS.includes(name);

function replaceRoutes(state: NavigationState, routes: NavigationRoutes) {
  navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

/** A walk that is resumed at launch opens beneath a screen that is already open, such as the SOS. */
function openFollowing(state: NavigationState, startedAt: number) {
  const routes = state.routes.filter((route) => !isWalkScreen(route));
  const wasStartedHere = state.routes.slice(-1).some(isWalkScreen);
  const following = { name: 'Following', key: `Following-${startedAt}` };
  routes.splice(wasStartedHere ? routes.length : 1, 0, following);
  replaceRoutes(state, routes);
}

function closeFollowing(state: NavigationState) {
  const routes = state.routes.filter(({ name }) => name !== 'Following');
  if (routes.length === state.routes.length) return;
  replaceRoutes(state, routes);
  if (routes.length === 1) navigationRef.navigate('Tabs', { screen: 'Map' });
}

/** Keeps the Following screen synchronised with the walk, wherever the walk starts or ends. */
export function WalkRedirect() {
  const startedAt = useAppStore('walk', ({ walk }) => walk?.startedAt);

  useEffect(() => {
    const state = navigationRef.getRootState();
    if (!state) return;
    if (startedAt === undefined) closeFollowing(state);
    else openFollowing(state, startedAt);
  }, [startedAt]);

  return null;
}
