import { View } from "react-native";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { createStyles } from "../../ui/createStyles";

export function Dot({ color, testID, style }) {
  return <View testID={testID} style={[useStyles().dot, { backgroundColor: color }, style]} />;
}

const useStyles = createStyles(() => ({
  dot: { width: SIZES.dot, height: SIZES.dot, borderRadius: RADII.pill },
}));
