import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { useContentInsets } from "../hooks/shared/useContentInsets";
import { FocusLayer } from "./FocusLayer";

const GRADIENT_COLORS = [COLORS.backgroundTop, COLORS.backgroundBottom];
const GRADIENT_LOCATIONS = [0, 0.65];

const GRADIENT = (
  <LinearGradient
    colors={GRADIENT_COLORS}
    locations={GRADIENT_LOCATIONS}
    style={StyleSheet.absoluteFill}
  />
);

/**
 * The frame of every screen: background, safe margins, and the focus layer of `scope`, which is
 * active while the screen is on top and no `dialog` is open.
 */
export function Screen({ scope, background = GRADIENT, dialog, onKey, onBack, style, children }) {
  const navigation = useNavigation();
  const isTopScreen = useIsFocused();
  const contentInsets = useContentInsets();
  const hasDialog = Boolean(dialog);

  // A native stack reattaches a screen's views during the transition, which can clear focus.
  useEffect(() => navigation.addListener("transitionEnd", scope.restoreFocus), [navigation, scope]);

  return (
    <View style={styles.screen}>
      {background}
      <FocusLayer scope={scope} isActive={isTopScreen && !hasDialog} onKey={onKey} onBack={onBack}>
        {/* A dialog traps focus. Blocking this view too would make Android refuse its return. */}
        <View
          collapsable={false}
          aria-hidden={hasDialog}
          style={[styles.content, contentInsets, style]}
        >
          {children}
        </View>
      </FocusLayer>
      {isTopScreen && dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: COLORS.backgroundBottom },
  content: { flex: 1 },
});
