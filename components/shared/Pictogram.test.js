import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { Pictogram } from "./Pictogram";

const PROPS = { exerciseId: "squats", size: 96, color: "white" };

test("draws the dimmed parts, the solid parts and the head as three paths", () => {
  render(<Pictogram {...PROPS} />);

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(3);
});

test("is hidden from accessibility", () => {
  render(<Pictogram {...PROPS} />);

  expect(screen.root).toHaveProp("aria-hidden", true);
});

test("flips horizontally when isMirrored is true", () => {
  render(<Pictogram {...PROPS} isMirrored />);

  expect(screen.toJSON().props.style).toContainEqual({ transform: [{ scaleX: -1 }] });
});
