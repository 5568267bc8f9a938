import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES, TILE_SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";

/** A card of terms and explanations. It takes focus so that the D-pad can scroll to it. */
export function AboutSection({ name, icon }) {
  const styles = useStyles();
  const t = useTranslate();
  const title = t(`about.${name}.title`);
  const items = Object.entries(t(`about.${name}.items`, { returnObjects: true }));
  const label = [title, ...items.map(([term, text]) => `${term}: ${text}`)].join(". ");

  return (
    <Focusable focusId={name} role="article" label={label} style={styles.card}>
      {(isFocused) => (
        <>
          <Row>
            <IconTile name={icon} size={TILE_SIZES.sm} tone={isFocused ? "focused" : "accent"} />
            <AppText variant="heading">{title}</AppText>
          </Row>
          {items.map(([term, text]) => (
            <View key={term} style={styles.item}>
              <AppText variant="bodyBold" style={styles.term}>
                {term}
              </AppText>
              <AppText
                variant="caption"
                color={isFocused ? COLORS.text : COLORS.textSecondary}
                style={styles.text}
              >
                {text}
              </AppText>
            </View>
          ))}
        </>
      )}
    </Focusable>
  );
}

const useStyles = createStyles((layout) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: COLORS.surface },
  item: layout.isPortrait ? {} : { flexDirection: "row", gap: SPACING.md },
  term: layout.isPortrait ? {} : { width: SIZES.aboutTermWidth * layout.fontScale },
  text: layout.isPortrait ? {} : { flex: 1 },
}));
