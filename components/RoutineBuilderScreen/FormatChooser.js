import { FORMAT_ICONS } from "../../constants/formatIcons";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { FORMATS } from "../../domain/blocks";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { RemoteHints } from "../../ui/RemoteHints";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollArea } from "../../ui/ScrollArea";
import { ChoiceCard } from "./ChoiceCard";

/** Replaces the builder's content while a format is chosen. Back keeps `format`. */
export function FormatChooser({ format, onChoose }) {
  const styles = useStyles();
  const t = useTranslate();
  const scope = useNewFocusScope(format);
  const keepFormat = () => onChoose(format);

  return (
    <Screen scope={scope} onBack={keepFormat} style={styles.screen}>
      <ScreenHeader title={t("formats.title")} onBack={keepFormat} />
      <ScrollArea contentStyle={styles.content}>
        <FocusGroup traps={HORIZONTAL_DIRECTIONS} role="radiogroup" style={styles.cards}>
          {FORMATS.map((option) => (
            <ChoiceCard
              key={option}
              focusId={option}
              icon={FORMAT_ICONS[option]}
              {...t(`formats.${option}`, { returnObjects: true })}
              isSelected={option === format}
              style={styles.card}
              onPress={() => onChoose(option)}
            />
          ))}
        </FocusGroup>
      </ScrollArea>
      <RemoteHints
        hints={{ ok: "choose", back: "keep" }}
        values={{ name: t(`formats.${format}.name`) }}
      />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: SPACING.md },
  content: { justifyContent: layout.isTV ? "center" : "flex-start" },
  cards: {
    flexDirection: "row",
    ...(!layout.isTV && { flexGrow: 1, alignContent: "stretch" }),
    flexWrap: layout.isTV ? "nowrap" : "wrap",
    gap: layout.select({ tv: SPACING.md, phone: SPACING.sm }),
  },
  card: layout.isTV
    ? { flex: 1, height: SIZES.formatCardHeight }
    : {
        flexGrow: 1,
        width: Math.min(
          layout.isPortrait ? layout.width : SIZES.choiceCardMinWidth * layout.fontScale,
          layout.width - 2 * SPACING.xxl,
        ),
      },
}));
