// The benchmark's start-up reference: the app's libraries and database behind one empty screen.
import 'expo-font';
import 'expo-linear-gradient';
import 'expo-splash-screen';
import 'expo-status-bar';
import 'react-native-svg';
import 'zustand';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDeviceServices } from '../../src/services/createDeviceServices';

const Stack = createNativeStackNavigator();

function EmptyScreen(): ReactElement {
  return <Text testID="empty-screen">Ready</Text>;
}

function BaselineApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Empty" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>
  );
}

void createDeviceServices()
  .repository.loadProgress()
  .then(() => registerRootComponent(BaselineApp));
