import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { RootStackParamList } from './types';

type RootRouter<Action extends NavigationAction> = Router<StackNavigationState<RootStackParamList>, Action>;

/**
 * Makes a screen that a notification or a link opens replace the interview room instead of covering it.
 * Both end the call, but only a removal can wait for the candidate's confirmation.
 */
export function overrideRootRouter<Action extends NavigationAction>(
  stackRouter: RootRouter<Action>,
): Partial<RootRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = stackRouter.getStateForAction(state, action, options);
      if (nextState?.stale !== false) return nextState;
      const coveredRoute = nextState.routes[nextState.index - 1];
      if (coveredRoute?.name !== 'InterviewRoom') return nextState;
      const routes = nextState.routes.filter((route) => route !== coveredRoute);
      return { ...nextState, routes, index: nextState.index - 1 };
    },
  };
}
