import { About } from "../components/AboutScreen/About";

export function AboutScreen({ navigation }) {
  return <About onBack={() => navigation.popTo("Settings")} />;
}
