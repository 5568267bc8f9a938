import { Player } from "../components/PlayerScreen/Player";

export function PlayerScreen({ navigation, route }) {
  const { plan } = route.params;
  return (
    <Player
      plan={plan}
      onComplete={(result) => navigation.replace("Complete", { plan, result })}
      onEnd={() => navigation.popTo("Home")}
    />
  );
}
