import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { isListed } from "../../domain/blocks";
import { hasDoneButton } from "../../domain/phases";
import { getNamedPhases } from "../../domain/progress";
import { createStyles } from "../../ui/createStyles";
import { Measured } from "../../ui/Measured";
import { DoneButton } from "./DoneButton";
import { FeaturedExercise } from "./FeaturedExercise";
import { FollowingCard } from "./FollowingCard";
import { ItemList } from "./ItemList";

function FittedContent({ width, height, workout, phase, isPaused, controls }) {
  const styles = useStyles();
  const layout = useLayout();
  const { featuredPhase, followingPhase } = getNamedPhases(workout.session.phases, phase.index);
  const hasList = isListed(featuredPhase.block);
  const hasDone = hasDoneButton(phase);
  const barHeight = layout.select(SIZES.playerBarHeight) + SPACING.sm;
  const heightAboveDone = height - (hasDone ? barHeight : 0);
  // A low window needs the following card's space for the exercise itself.
  const hasFollowing = !hasList && heightAboveDone - barHeight >= SIZES.playerFeaturedMinHeight;
  const box = { width, height: heightAboveDone - (hasFollowing ? barHeight : 0) };

  return (
    <View style={styles.column}>
      {hasList ? (
        <ItemList {...box} phase={phase} listPhase={featuredPhase} />
      ) : (
        <FeaturedExercise
          {...box}
          workout={workout}
          phase={phase}
          featuredPhase={featuredPhase}
          isPlaying={!isPaused}
        />
      )}
      {hasFollowing && (
        <FollowingCard
          width={width}
          phase={phase}
          featuredPhase={featuredPhase}
          followingPhase={followingPhase}
        />
      )}
      {hasDone && <DoneButton phase={phase} isPaused={isPaused} onPress={controls.pressPrimary} />}
    </View>
  );
}

/** What to do now: the exercise or the list, what follows it, and Done where the user ends it. */
export function PhaseContent(phaseProps) {
  return (
    <Measured style={useStyles().content}>
      {(box) => <FittedContent {...box} {...phaseProps} />}
    </Measured>
  );
}

const useStyles = createStyles(() => ({
  content: { flex: 1 },
  column: { flex: 1, alignSelf: "stretch", gap: SPACING.sm },
}));
