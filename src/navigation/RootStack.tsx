import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppTheme } from '../hooks/useAppTheme';
import { ClockBlockedScreen } from '../screens/clock/ClockBlockedScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NewRaceScreen } from '../screens/home/NewRaceScreen';
import { PassagesScreen } from '../screens/passages/PassagesScreen';
import { PublicKeyScreen } from '../screens/result/PublicKeyScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { ControlPointScannerScreen } from '../screens/scanner/ControlPointScannerScreen';
import { TeamScannerScreen } from '../screens/scanner/TeamScannerScreen';

import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** The stack holds Home and at most one other screen, so going back always leads to Home. */
export function RootStack(): ReactElement {
  const { palette, dark, animation } = useAppTheme();
  const colors = { ...DefaultTheme.colors, background: palette.background };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark, colors }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: animation.scale > 0 ? 'default' : 'none',
          // On iOS 26 the back swipe starts anywhere by default: a stray drag would close the scanner.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="TeamScanner" component={TeamScannerScreen} />
        <Stack.Screen name="ControlPointScanner" component={ControlPointScannerScreen} />
        <Stack.Screen name="ClockBlocked" component={ClockBlockedScreen} />
        <Stack.Screen name="Passages" component={PassagesScreen} />
        <Stack.Screen name="PublicKey" component={PublicKeyScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="NewRace" component={NewRaceScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
