import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { guardedScreen, navigationTheme, stackOptions } from './appearance';
import type { EntryRoutes } from './routes';
import { JoinBusinessScreen } from './screens/JoinBusinessScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

const Stack = createNativeStackNavigator<EntryRoutes>();

/** The way in. It leaves the address alone, so that a deep link opens once the member is signed in. */
export function EntryStack({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={stackOptions} screenLayout={guardedScreen}>
        {isSignedIn ? (
          <>
            <Stack.Screen
              name="Onboarding"
              component={OnboardingScreen}
              options={{ headerShown: false }}
            />
            <Stack.Screen name="JoinBusiness" component={JoinBusinessScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
