import { useDeferredValue } from "react";
import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { isListed } from "../../domain/blocks";
import { hasDoneButton } from "../../domain/phases";
import { getNamedPhases } from "../../domain/progress";
import { useDonePhase, useIsPaused, usePhase } from "../../hooks/PlayerScreen/useSessionValue";
import { createStyles } from "../../ui/createStyles";
import { Measured } from "../../ui/Measured";
import { DoneButton } from "./DoneButton";
import { FeaturedExercise } from "./FeaturedExercise";
import { FollowingCard } from "./FollowingCard";
import { ItemList } from "./ItemList";

/** The exercise or the list of `phase`, and what follows it, in the space above its Done button. */
function PhaseItems({ width, height, workout, phase }) {
  const layout = useLayout();
  const { featuredPhase, followingPhase } = getNamedPhases(workout.session.phases, phase.index);
  const hasList = isListed(featuredPhase.block);
  const barHeight = layout.select(SIZES.playerBarHeight) + SPACING.sm;
  const heightAboveDone = height - (hasDoneButton(phase) ? barHeight : 0);
  // A low window needs the following card's space for the exercise itself.
  const hasFollowing = !hasList && heightAboveDone - barHeight >= SIZES.playerFeaturedMinHeight;
  const box = { width, height: heightAboveDone - (hasFollowing ? barHeight : 0) };

  return (
    <>
      {hasList ? (
        <ItemList {...box} phase={phase} listPhase={featuredPhase} />
      ) : (
        <FeaturedExercise {...box} workout={workout} phase={phase} featuredPhase={featuredPhase} />
      )}
      {hasFollowing && (
        <FollowingCard
          width={width}
          phase={phase}
          featuredPhase={featuredPhase}
          followingPhase={followingPhase}
        />
      )}
    </>
  );
}

function PhaseLayer({ isVisible, width, height, workout, phase }) {
  const styles = useStyles();
  return (
    <View style={isVisible ? styles.column : styles.hidden}>
      <PhaseItems width={width} height={height} workout={workout} phase={phase} />
    </View>
  );
}

/**
 * Keeps the next phase rendered and hidden, so that its deadline only reveals it. The previous
 * phase is unmounted, and the one after next rendered, in a deferred render.
 */
function PhaseLayers({ width, height, workout }) {
  const { phases } = workout.session;
  const { index } = usePhase(workout.session);
  const settledIndex = useDeferredValue(index);
  const layerPhases = [...new Set([settledIndex, settledIndex + 1, index])].flatMap(
    (phaseIndex) => phases[phaseIndex] ?? [],
  );

  return layerPhases.map((phase) => (
    <PhaseLayer
      key={phase.index}
      isVisible={phase.index === index}
      width={width}
      height={height}
      workout={workout}
      phase={phase}
    />
  ));
}

function PhaseDoneButton({ session, onPress }) {
  const phase = useDonePhase(session);
  const isPaused = useIsPaused(session);
  return phase && <DoneButton phase={phase} isPaused={isPaused} onPress={onPress} />;
}

/** What to do now: the exercise or the list, what follows it, and Done where the user ends it. */
export function PhaseContent({ workout, controls }) {
  const styles = useStyles();
  return (
    <Measured style={styles.content}>
      {(box) => (
        <View style={styles.column}>
          <PhaseLayers {...box} workout={workout} />
          <PhaseDoneButton session={workout.session} onPress={controls.pressPrimary} />
        </View>
      )}
    </Measured>
  );
}

const useStyles = createStyles(() => ({
  content: { flex: 1 },
  column: { flex: 1, alignSelf: "stretch", gap: SPACING.sm },
  hidden: { display: "none" },
}));
