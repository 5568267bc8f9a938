import { render, screen } from "@testing-library/react-native";
import Svg, { Path } from "react-native-svg";
import { Pictogram } from "./Pictogram";

jest.mock("../../context/LayoutContext", () => ({ useLayout: () => ({ scale: 2 }) }));

const PROPS = { figureId: "squats", width: 96, color: "white" };

test("draws the dimmed parts, the solid parts and the head as three paths", () => {
  render(<Pictogram {...PROPS} />);

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(3);
});

test("multiplies width and height by the layout's scale", () => {
  render(<Pictogram {...PROPS} height={40} />);

  expect(screen.toJSON().props.style).toContainEqual({ width: 192, height: 80 });
});

test("is square without a height", () => {
  render(<Pictogram {...PROPS} />);

  expect(screen.toJSON().props.style).toContainEqual({ width: 192, height: 192 });
});

test("fills a wide box with a floor exercise", () => {
  render(<Pictogram {...PROPS} figureId="plank" width={200} height={100} />);

  expect(screen.UNSAFE_getByType(Svg).props.width).toBeCloseTo(400);
});

test("is hidden from accessibility", () => {
  render(<Pictogram {...PROPS} />);

  expect(screen.root).toHaveProp("aria-hidden", true);
});

test("flips horizontally when isMirrored is true", () => {
  render(<Pictogram {...PROPS} isMirrored />);

  expect(screen.toJSON().props.style).toContainEqual({ transform: [{ scaleX: -1 }] });
});
