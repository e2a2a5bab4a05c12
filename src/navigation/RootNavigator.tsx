import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from '../components/motion/ReducedMotionProvider';
import { MistakesScreen } from '../features/mistakes/MistakesScreen';
import { PlayMenuScreen } from '../features/quiz/PlayMenuScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { RoundResultScreen } from '../features/quiz/RoundResultScreen';
import { MeaningScreen } from '../features/meaning/MeaningScreen';
import { ParentGateScreen } from '../features/parentGate/ParentGateScreen';
import { ReaderScreen } from '../features/reader/ReaderScreen';
import { ReciteScreen } from '../features/recitation/ReciteScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { PrivacyPolicyScreen, SourcesScreen } from '../features/settings/DocumentScreens';
import { PoemProgressScreen } from '../features/settings/PoemProgressScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ShoreScreen } from '../features/shore/ShoreScreen';
import { StickersScreen } from '../features/stickers/StickersScreen';
import type { RouteParameters } from './types';

const Stack = createNativeStackNavigator<RouteParameters>();

/** iOS swipes back from anywhere on the screen, so an imprecise tap could end a round or a check. */
const NO_SWIPE_BACK = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Shore" component={ShoreScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="Meaning" component={MeaningScreen} />
        <Stack.Screen name="Recite" component={ReciteScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="PlayMenu" component={PlayMenuScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="RoundResult" component={RoundResultScreen} />
        <Stack.Screen name="Mistakes" component={MistakesScreen} />
        <Stack.Screen name="Stickers" component={StickersScreen} />
        <Stack.Screen name="ParentGate" component={ParentGateScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="PoemProgress" component={PoemProgressScreen} />
        <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
