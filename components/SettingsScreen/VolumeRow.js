import { SPACING } from "../../constants/spacing";
import { createStyles } from "../../ui/createStyles";
import { VolumeControl } from "../shared/VolumeControl";
import { SettingTitle } from "./SettingTitle";
import { hasStackedRows, useRowStyles } from "./useRowStyles";

export function VolumeRow({ name, onFocus }) {
  return (
    <VolumeControl
      name={name}
      style={useRowStyles().row}
      sliderStyle={useStyles().slider}
      renderTitle={(isFocused) => <SettingTitle name={name} isFocused={isFocused} />}
      onFocus={onFocus}
    />
  );
}

const useStyles = createStyles((layout) => ({
  slider: {
    width: layout.select({ tv: "66%", phone: hasStackedRows(layout) ? "100%" : "48%" }),
    paddingHorizontal: layout.select({ tv: SPACING.sm, phone: SPACING.xs }),
  },
}));
