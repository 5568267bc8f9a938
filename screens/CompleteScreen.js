import { Complete } from "../components/CompleteScreen/Complete";

export function CompleteScreen({ navigation, route }) {
  const { plan, result } = route.params;
  return (
    <Complete
      name={plan.name}
      result={result}
      onRepeat={() => navigation.replace("Player", { plan })}
      onHome={() => navigation.popTo("Home")}
    />
  );
}
