import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHideHomeSnapshot } from '../contexts/LaunchContext';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { authLinking } from './linking';
import { RootStack, SCREEN_OPTIONS } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function AuthNavigator(): ReactElement {
  useHideHomeSnapshot();
  return (
    <NavigationContainer theme={useNavigationTheme()} linking={authLinking}>
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
