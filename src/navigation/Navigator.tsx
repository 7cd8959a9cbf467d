import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { EditorScreen } from '@/screens/EditorScreen';
import { PreviewScreen } from '@/screens/PreviewScreen';
import { PuzzleListScreen } from '@/screens/PuzzleListScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { UnlockScreen } from '@/screens/UnlockScreen';
import { colors } from '@/styles/tokens';

import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.backdrop } };

export function Navigator() {
  const isStill = useReducedMotion();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}
      >
        <Stack.Screen name="PuzzleList" component={PuzzleListScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="Unlock"
          component={UnlockScreen}
          options={{ animation: isStill ? 'none' : 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
