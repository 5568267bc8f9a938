import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { createStyles } from "../../ui/createStyles";
import { Pictogram } from "./Pictogram";

export function PictogramTile({ figureId }) {
  return (
    <View style={useStyles().tile}>
      <Pictogram
        figureId={figureId}
        width={SIZES.pictogramTile - SPACING.md}
        color={COLORS.accent}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    width: SIZES.pictogramTile,
    height: SIZES.pictogramTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.md,
    backgroundColor: COLORS.surfaceRaised,
  },
}));
