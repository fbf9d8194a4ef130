import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** Every screen draws its own header through the Screen component. */
export const SCREEN_OPTIONS = { headerShown: false };
