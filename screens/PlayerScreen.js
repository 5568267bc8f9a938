import { useState } from "react";
import { Player } from "../components/PlayerScreen/Player";
import { useServices } from "../context/ServicesContext";

export function PlayerScreen({ navigation }) {
  const [workout] = useState(useServices().workoutRunner.getWorkout);
  return (
    <Player
      workout={workout}
      onComplete={(result) =>
        navigation.replace("Complete", { plan: workout.plan, result, entryId: workout.id })
      }
      onEnd={() => navigation.popTo("Home")}
    />
  );
}
