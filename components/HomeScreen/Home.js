import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useServices } from "../../context/ServicesContext";
import { useObservable } from "../../context/useObservable";
import { PRESETS } from "../../domain/presets";
import { useRoutineList } from "../../hooks/HomeScreen/useRoutineList";
import { useContentInsets } from "../../hooks/shared/useContentInsets";
import { useLatestCallback } from "../../hooks/shared/useLatestCallback";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { FocusHints } from "../../ui/FocusHints";
import { Screen } from "../../ui/Screen";
import { HomeHeader } from "./HomeHeader";
import { PresetGrid } from "./PresetGrid";
import { PresetMenu } from "./PresetMenu";
import { ReadErrorDialog } from "./ReadErrorDialog";
import { RoutineMenu } from "./RoutineMenu";
import { RoutineRow } from "./RoutineRow";
import { WorkoutsBanner } from "./WorkoutsBanner";

const BUTTON_HINTS = { ok: "select" };

export function Home(props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, isPhoneLandscape } = useLayout();
  const { paddingLeft, paddingRight } = useContentInsets();
  const scope = useNewFocusScope(PRESETS[0].id);
  const routineList = useRoutineList(scope, props.focusRequest);
  const readErrors = useObservable(useServices().userData.readErrors);
  const [menu, setMenu] = useState(null);

  // Stable callbacks keep the memoised cards from rendering when a menu opens.
  const onStart = useLatestCallback(props.onStart);
  const onEditPreset = useLatestCallback(props.onEditPreset);
  const onEditRoutine = useLatestCallback(props.onEditRoutine);
  const openPresetMenu = useCallback((presetId) => setMenu({ presetId }), []);
  const openRoutineMenu = useCallback((routine) => setMenu({ routine }), []);

  function renderDialog() {
    const menuProps = { onStart, onClose: () => setMenu(null) };
    if (menu?.presetId) {
      return <PresetMenu presetId={menu.presetId} onEdit={onEditPreset} {...menuProps} />;
    }
    if (menu?.routine) {
      return (
        <RoutineMenu
          routine={menu.routine}
          routineList={routineList}
          onEdit={onEditRoutine}
          {...menuProps}
        />
      );
    }
    if (Object.keys(readErrors).length > 0) return <ReadErrorDialog readErrors={readErrors} />;
    return null;
  }

  // The routine row scrolls under the side margins, so every other part applies them itself.
  const sideMargins = { paddingLeft, paddingRight };
  const Body = isTV ? View : ScrollView;
  const renderHeading = (text) => (
    <AppText
      variant="label"
      role="heading"
      color={COLORS.textSecondary}
      style={[styles.heading, sideMargins]}
    >
      {text}
    </AppText>
  );

  return (
    <Screen scope={scope} dialog={renderDialog()} style={styles.screen}>
      <View style={sideMargins}>
        <HomeHeader
          onOpenWorkouts={props.onOpenWorkouts}
          onOpenHistory={props.onOpenHistory}
          onOpenSettings={props.onOpenSettings}
        />
      </View>
      <Body style={styles.body}>
        {!isPhoneLandscape && renderHeading(t("home.presets"))}
        <View style={[styles.presets, sideMargins]}>
          <PresetGrid onOpen={onEditPreset} onStart={onStart} onOpenMenu={openPresetMenu} />
        </View>
        {!isTV && (
          <View style={sideMargins}>
            <WorkoutsBanner onPress={props.onOpenWorkouts} />
          </View>
        )}
        {renderHeading(t("home.routines"))}
        <RoutineRow
          routines={routineList.routines}
          canAdd={routineList.canAdd}
          readError={routineList.readError}
          onNew={props.onNewRoutine}
          onOpen={onEditRoutine}
          onStart={onStart}
          onOpenMenu={openRoutineMenu}
        />
      </Body>
      <FocusHints defaultHints={BUTTON_HINTS} style={sideMargins} />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { paddingLeft: 0, paddingRight: 0 },
  body: { flex: 1, marginTop: SPACING.xs },
  heading: {
    marginTop: layout.select({ tv: SPACING.sm, portrait: SPACING.sm, landscape: 0 }),
    marginBottom: SPACING.xxs,
  },
  presets: { paddingVertical: SPACING.sm },
}));
