import { View } from "react-native";
import { COLORS } from "../../../constants/colors";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { offsetWordIndex } from "../../../domain/nameWords";
import { useWheelDrag } from "../../../hooks/RoutineBuilderScreen/useWheelDrag";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Focusable } from "../../../ui/Focusable";
import { ALL_DIRECTIONS, FocusGroup } from "../../../ui/FocusGroup";

const TURN_OFFSETS = { up: -1, down: 1 };
const SIDEWAYS_OFFSETS = { left: -1, right: 1 };

/** One column of the name picker: the chosen word, with its neighbours above and below. */
export function WordWheel({
  focusId,
  hints,
  columnLabel,
  words,
  wordIndex,
  onTurn,
  onMoveSideways,
  onConfirm,
  onRestore,
}) {
  const styles = useStyles();
  const { isTV, height, scale, select } = useLayout();
  const dragProps = useWheelDrag(SIZES.touchTarget * scale, onTurn);
  const neighbourOffsets = isTV || height >= select(SIZES.tallScreenHeight) ? [1, 2] : [1];
  const t = useTranslate();

  /** Returns the text and the accessible label of the word `offset` from the chosen one. */
  function describeWord(offset) {
    const word = words[offsetWordIndex(words, wordIndex, offset)];
    const label = t(word ? `nameWords.${word}` : "builder.noWord");
    return { label, text: word ? label : "—" };
  }
  const chosenWord = describeWord(0);

  function handleKey({ key }) {
    if (key in TURN_OFFSETS) onTurn(TURN_OFFSETS[key]);
    if (key in SIDEWAYS_OFFSETS) onMoveSideways(SIDEWAYS_OFFSETS[key]);
  }

  function renderNeighbour(offset) {
    const neighbour = describeWord(offset);
    const text = (
      <AppText
        variant={isTV && Math.abs(offset) === 1 ? "body" : "wheelWord"}
        color={COLORS.textSecondary}
        numberOfLines={1}
      >
        {neighbour.text}
      </AppText>
    );
    if (isTV) {
      return (
        <View key={offset} aria-hidden style={styles.neighbour}>
          {text}
        </View>
      );
    }
    return (
      <Focusable
        key={offset}
        focusId={`${focusId}:${offset}`}
        label={neighbour.label}
        style={styles.neighbour}
        onPress={() => onTurn(offset)}
      >
        {() => text}
      </Focusable>
    );
  }

  return (
    <FocusGroup traps={ALL_DIRECTIONS} style={styles.wheel} {...dragProps}>
      {neighbourOffsets.map((offset) => renderNeighbour(-offset)).reverse()}
      <Focusable
        focusId={focusId}
        role="slider"
        isSequence
        hints={hints}
        label={`${chosenWord.label}, ${columnLabel}`}
        aria-valuetext={chosenWord.label}
        accessibilityHandlers={{ increment: () => onTurn(1), decrement: () => onTurn(-1) }}
        style={styles.chosenWord}
        onKey={handleKey}
        onPress={isTV ? onConfirm : () => wordIndex === 0 && onTurn(1)}
        onLongPress={isTV ? onRestore : undefined}
      >
        {() => (
          <AppText variant={isTV ? "heading" : "chosenWheelWord"} numberOfLines={1}>
            {chosenWord.text}
          </AppText>
        )}
      </Focusable>
      {neighbourOffsets.map(renderNeighbour)}
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  wheel: { flex: 1, maxWidth: SIZES.wordWheel.width },
  neighbour: {
    height: layout.select({ tv: SIZES.wordWheel.rowHeight, phone: SIZES.touchTarget }),
    alignItems: "center",
    justifyContent: "center",
  },
  chosenWord: {
    height: SIZES.touchTarget,
    marginVertical: layout.select({ tv: SPACING.sm, phone: 0 }),
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.surfaceRaised,
  },
}));
