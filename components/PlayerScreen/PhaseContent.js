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
import { PhaseLayers } from "./PhaseLayers";

/** The exercise or the list of the phase, and what follows it, in the space above its Done button. */
function PhaseItems({ width, height, plan, session, hasStarted }) {
  const layout = useLayout();
  const phase = usePhase(session);
  const { featuredPhase, followingPhase } = getNamedPhases(session.phases, phase.index);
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
        <FeaturedExercise
          {...box}
          plan={plan}
          session={session}
          phase={phase}
          featuredPhase={featuredPhase}
          hasStarted={hasStarted}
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
    </>
  );
}

function PhaseDoneButton({ session, onPress }) {
  const phase = useDonePhase(session);
  const isPaused = useIsPaused(session);
  return phase && <DoneButton phase={phase} isPaused={isPaused} onPress={onPress} />;
}

/** What to do now: the exercise or the list, what follows it, and Done where the user ends it. */
export function PhaseContent({ workout: { plan, session }, controls }) {
  const styles = useStyles();
  return (
    <Measured style={styles.content}>
      {(box) => (
        <View style={styles.column}>
          <PhaseLayers session={session} style={styles.column}>
            {(phaseSession, hasStarted) => (
              <PhaseItems {...box} plan={plan} session={phaseSession} hasStarted={hasStarted} />
            )}
          </PhaseLayers>
          <PhaseDoneButton session={session} onPress={controls.pressPrimary} />
        </View>
      )}
    </Measured>
  );
}

const useStyles = createStyles(() => ({
  content: { flex: 1 },
  column: { flex: 1, alignSelf: "stretch", gap: SPACING.sm },
}));
