import { useCallback, useState } from "react";
import { useLayout } from "../../context/LayoutContext";
import { useServices } from "../../context/ServicesContext";
import { useObservable } from "../../context/useObservable";
import { PRESETS } from "../../domain/presets";
import { useRoutineList } from "../../hooks/HomeScreen/useRoutineList";
import { useLatestCallback } from "../../hooks/shared/useLatestCallback";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { createStyles } from "../../ui/createStyles";
import { Screen } from "../../ui/Screen";
import { HomeHeader } from "./HomeHeader";
import { PresetGrid } from "./PresetGrid";
import { PresetMenu } from "./PresetMenu";
import { ReadErrorDialog } from "./ReadErrorDialog";
import { RemoteHome } from "./RemoteHome";
import { RoutineMenu } from "./RoutineMenu";
import { TouchHome } from "./TouchHome";

export function Home(props) {
  const styles = useStyles();
  const { isTV } = useLayout();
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
    return Object.keys(readErrors).length > 0 && <ReadErrorDialog readErrors={readErrors} />;
  }

  const Body = isTV ? RemoteHome : TouchHome;
  return (
    <Screen scope={scope} dialog={renderDialog()} style={isTV && styles.edgeToEdge}>
      <Body
        header={
          <HomeHeader
            onOpenWorkouts={props.onOpenWorkouts}
            onOpenHistory={props.onOpenHistory}
            onOpenSettings={props.onOpenSettings}
          />
        }
        presets={<PresetGrid onOpen={onEditPreset} onStart={onStart} onOpenMenu={openPresetMenu} />}
        routineList={routineList}
        focusRequest={props.focusRequest}
        onOpenWorkouts={props.onOpenWorkouts}
        onNew={props.onNewRoutine}
        onOpen={onEditRoutine}
        onStart={onStart}
        onOpenMenu={openRoutineMenu}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ edgeToEdge: { paddingLeft: 0, paddingRight: 0 } }));
