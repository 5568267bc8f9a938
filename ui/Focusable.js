import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { COLORS } from "../constants/colors";
import { DURATIONS_MS } from "../constants/durations";
import { OPACITIES } from "../constants/opacities";
import { RADII } from "../constants/radii";
import { FOCUS_OUTLINE } from "../constants/sizes";
import { useFocusScope } from "../context/FocusScopeContext";
import { useLayout } from "../context/LayoutContext";
import { useServices } from "../context/ServicesContext";
import { useTranslate } from "../context/TranslationContext";
import { useObservable } from "../context/useObservable";
import { usePressFilter } from "../hooks/shared/usePressFilter";
import { useRemoteKeys } from "../hooks/shared/useRemoteKeys";
import { createStyles } from "./createStyles";

const OUTLINE_EXTENT = FOCUS_OUTLINE.width + FOCUS_OUTLINE.offset;
const FOCUSED_STYLE = { backgroundColor: COLORS.surfaceFocused };
const NO_PARALLAX = { enabled: false };

// iOS derives the adjustable trait only from accessibilityRole, and only while `role` is absent.
function getRoleProps(role) {
  return role === "slider" ? { accessibilityRole: "adjustable" } : { role };
}

/**
 * The one control primitive, for remote and touch. `focusId` is unique within the screen or dialog,
 * `children` is a function of `isFocused`, and `onKey` receives remote keys while focused.
 * `accessibilityHandlers` maps further accessibility action names to their handlers.
 * With `isSequence`, it accepts an OK that follows quickly on another control's. `hints` is a
 * constant that FocusHints shows while it is focused.
 */
export function Focusable({
  focusId,
  label,
  role = "button",
  radius = RADII.lg,
  hasOutline = true,
  isSequence,
  hints = null,
  style,
  focusedStyle = FOCUSED_STYLE,
  onPress,
  onPressOut,
  onLongPress,
  onFocus,
  onKey,
  accessibilityHandlers,
  children,
  ...pressableProps
}) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, scale } = useLayout();
  const { focusEngine } = useServices();
  const scope = useFocusScope();
  const viewRef = useRef(null);
  const isFocused = useObservable(scope.focusedId, (focusedId) => isTV && focusedId === focusId);

  useLayoutEffect(() => scope.registerView(focusId, viewRef.current), [scope, focusId]);
  useRemoteKeys({ scope, isEnabled: isFocused && Boolean(onKey), onKey });
  useLayoutEffect(() => {
    if (isFocused) scope.hints.setValue(hints);
  }, [scope, isFocused, hints]);
  const pressFilter = usePressFilter({ scope, focusId, isSequence });

  function handlePress(event) {
    if (pressFilter.acceptPress(event)) onPress?.();
  }

  function handlePressOut(event) {
    pressFilter.handlePressOut(event);
    onPressOut?.();
  }

  // Pressable keeps its long-press timeout on blur, and calls the handler of the render at press-in.
  function handleLongPress() {
    if (isTV ? scope.focusedId.getValue() === focusId : scope.isActive()) onLongPress();
  }

  function handleFocus() {
    if (scope.handleNativeFocus(focusId)) onFocus?.();
  }

  // With TalkBack on Android TV, OK sends the "activate" action and no press.
  const actions = {
    ...(onPress && { activate: handlePress }),
    ...(onLongPress && { longpress: onLongPress }),
    ...accessibilityHandlers,
  };

  return (
    <focusEngine.Pressable
      ref={viewRef}
      {...getRoleProps(role)}
      aria-label={label}
      accessibilityActions={Object.keys(actions).map((name) => ({
        name,
        label: t(`actions.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
      delayLongPress={DURATIONS_MS.longPress}
      onPress={handlePress}
      onPressOut={handlePressOut}
      onLongPress={onLongPress && handleLongPress}
      onFocus={handleFocus}
      scrollSnapAlign="center"
      tvParallaxProperties={NO_PARALLAX}
      style={({ pressed }) => [
        { borderRadius: radius * scale },
        style,
        isFocused && focusedStyle,
        // Android TV sends the release to whichever view has focus by then, so `pressed` can stay true.
        !isTV && pressed && onPress && styles.pressed,
      ]}
      {...pressableProps}
    >
      {children?.(isFocused)}
      {isFocused && hasOutline && (
        <View
          testID="focus-outline"
          style={[styles.outline, { borderRadius: (radius + OUTLINE_EXTENT) * scale }]}
        />
      )}
    </focusEngine.Pressable>
  );
}

const useStyles = createStyles(() => ({
  pressed: { opacity: OPACITIES.pressed },
  outline: {
    position: "absolute",
    inset: -OUTLINE_EXTENT,
    borderWidth: FOCUS_OUTLINE.width,
    borderColor: COLORS.focusOutline,
    pointerEvents: "none",
  },
}));
