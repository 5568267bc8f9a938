import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/spacing";
import { Badge } from "../../ui/Badge";
import { Row } from "../../ui/Row";

export function WorkoutBadges({ levelText, equipmentText, needsEquipment }) {
  return (
    <Row gap={SPACING.sm} style={styles.badges}>
      <Badge icon="speedometer" label={levelText} />
      <Badge icon={needsEquipment ? "barbell" : "checkmark"} label={equipmentText} />
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: "wrap" } });
