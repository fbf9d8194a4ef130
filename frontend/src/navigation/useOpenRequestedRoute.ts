import { CommonActions, useNavigation } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { LaunchContext } from '../contexts/LaunchContext';

/** Completes a press on the Home snapshot, which is shown before a navigator exists. */
export function useOpenRequestedRoute(): void {
  const navigation = useNavigation();
  const launch = use(LaunchContext);
  useEffect(() => {
    if (!launch?.requestedRoute) return;
    navigation.dispatch(CommonActions.navigate(launch.requestedRoute.name, launch.requestedRoute.params));
    launch.clearRequestedRoute();
  }, [launch, navigation]);
}
