import { RenderError } from "../components/ErrorScreen/RenderError";
import { useServices } from "../context/ServicesContext";

export function ErrorScreen({ navigation }) {
  const { workoutRunner } = useServices();

  function goHome() {
    workoutRunner.getWorkout()?.end();
    navigation.reset({ routes: [{ name: "Home" }] });
  }

  return <RenderError onHome={goHome} />;
}
