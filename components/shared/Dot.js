import { View } from "react-native";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { createStyles } from "../../ui/createStyles";

export function Dot({ color, testID }) {
  return <View testID={testID} style={[useStyles().dot, { backgroundColor: color }]} />;
}

const useStyles = createStyles(() => ({
  dot: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADII.pill },
}));
