import { StackActions, type StackActionType, useRoute } from '@react-navigation/native';

import { useRootNavigation } from './useRootNavigation';

interface OwnRoute {
  closeScreen: () => void;
  /** Returns to the spot's detail if it lies directly beneath, and otherwise opens one in place. */
  replaceWithSpotDetail: (spotId: string) => void;
}

/**
 * Navigation for when a request completes. By then this screen may be closed or covered, and
 * `goBack` would close whichever screen is on top.
 */
export function useOwnRoute(): OwnRoute {
  const navigation = useRootNavigation();
  const routeKey = useRoute().key;

  function findRouteIndex(): number {
    return navigation.getState().routes.findIndex(({ key }) => key === routeKey);
  }

  function dispatchToOwnRoute(action: StackActionType): void {
    if (findRouteIndex() === -1) return;
    navigation.dispatch({ ...action, source: routeKey, target: navigation.getState().key });
  }

  function closeScreen(): void {
    dispatchToOwnRoute(StackActions.pop());
  }

  function replaceWithSpotDetail(spotId: string): void {
    const previousRoute = navigation.getState().routes[findRouteIndex() - 1];
    const { params = {} } = previousRoute ?? {};
    if (previousRoute?.name === 'SpotDetail' && 'spotId' in params && params.spotId === spotId)
      closeScreen();
    else dispatchToOwnRoute(StackActions.replace('SpotDetail', { spotId }));
  }

  return { closeScreen, replaceWithSpotDetail };
}
