import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

function TVStackNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);

  return (
    <NavigationContent>
      {state.routes.map((route, index) => (
        <View
          key={route.key}
          aria-hidden={index !== state.index}
          style={[StyleSheet.absoluteFill, index !== state.index && styles.covered]}
        >
          {descriptors[route.key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/**
 * A JavaScript stack for tvOS, where the native stack pops a screen before JavaScript sees the
 * Menu key (react-native-screens #4618), which would bypass "End workout?" and "Discard?".
 */
export const createTVStackNavigator = createNavigatorFactory(TVStackNavigator);

const styles = StyleSheet.create({
  // tvOS does not focus a transparent view, and the screen keeps its layout and scroll offsets.
  covered: { opacity: 0, pointerEvents: "none" },
});
