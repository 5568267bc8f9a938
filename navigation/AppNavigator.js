import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ErrorBoundary } from "react-error-boundary";
import { useReducedMotion } from "react-native-reanimated";
import { COLORS } from "../constants/colors";
import { DURATIONS_MS } from "../constants/durations";
import { useServices } from "../context/ServicesContext";
import { AboutScreen } from "../screens/AboutScreen";
import { CompleteScreen } from "../screens/CompleteScreen";
import { ErrorScreen } from "../screens/ErrorScreen";
import { HistoryScreen } from "../screens/HistoryScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { PlayerScreen } from "../screens/PlayerScreen";
import { PresetEditorScreen } from "../screens/PresetEditorScreen";
import { RoutineBuilderScreen } from "../screens/RoutineBuilderScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { WorkoutOverviewScreen } from "../screens/WorkoutOverviewScreen";
import { WorkoutsScreen } from "../screens/WorkoutsScreen";
import { createTVStackNavigator } from "./createTVStackNavigator";

const NativeStack = createNativeStackNavigator();
const TVStack = createTVStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.backgroundBottom },
};

// On these screens Back does not simply pop, and the iOS edge swipe would.
const NO_SWIPE_BACK = { gestureEnabled: false };

const WORKOUT_STATE = { routes: [{ name: "Home" }, { name: "Player" }] };

function renderScreenLayout({ navigation, children }) {
  return (
    <ErrorBoundary fallback={<ErrorScreen navigation={navigation} />}>{children}</ErrorBoundary>
  );
}

/** With inline requires, `getComponent` evaluates the modules of a screen when it first opens. */
export function AppNavigator({ onReady }) {
  const { isAppleTV, workoutRunner } = useServices();
  const Stack = isAppleTV ? TVStack : NativeStack;
  const initialState = workoutRunner.hasWorkoutInProgress() ? WORKOUT_STATE : undefined;
  const screenOptions = {
    headerShown: false,
    // From iOS 26 the back swipe covers the whole screen by default, and would cancel a slider drag.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? "none" : "fade",
    animationDuration: DURATIONS_MS.screenFade,
  };

  return (
    <NavigationContainer theme={THEME} initialState={initialState} onReady={onReady}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="PresetEditor" getComponent={() => PresetEditorScreen} />
        <Stack.Screen
          name="RoutineBuilder"
          getComponent={() => RoutineBuilderScreen}
          options={NO_SWIPE_BACK}
        />
        <Stack.Screen name="Player" getComponent={() => PlayerScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Complete" getComponent={() => CompleteScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="Workouts" getComponent={() => WorkoutsScreen} />
        <Stack.Screen name="WorkoutOverview" getComponent={() => WorkoutOverviewScreen} />
        <Stack.Screen name="History" getComponent={() => HistoryScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
