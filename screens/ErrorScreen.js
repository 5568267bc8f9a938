import { RenderError } from "../components/ErrorScreen/RenderError";

export function ErrorScreen({ navigation }) {
  return <RenderError onHome={() => navigation.reset({ routes: [{ name: "Home" }] })} />;
}
