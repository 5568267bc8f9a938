import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { setDevice, settleLayout } from "./nativeLayout";
import { listNodes } from "./nodes";

const INSETS = { top: 40, right: 0, bottom: 30, left: 0 };
const DEVICE = { width: 300, height: 400, insets: INSETS, fontScale: 1 };
const FONT = { fontFamily: "Barlow-Bold", fontSize: 100, alignSelf: "flex-start" };

async function getSubjectFrame() {
  return listNodes(await settleLayout()).find(({ props }) => props.testID === "subject").frame;
}

async function renderText(text, style) {
  render(
    <Text testID="subject" style={[FONT, style]}>
      {text}
    </Text>,
  );
  return getSubjectFrame();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await setDevice(DEVICE);
});

test("adds the flex share to minHeight, as a device does and CSS does not", async () => {
  render(
    <View style={{ flex: 1 }}>
      <View style={{ flex: 1 }} />
      <View testID="subject" style={{ flex: 1, minHeight: 100 }} />
    </View>,
  );

  expect((await getSubjectFrame()).height).toBe(250);
});

test("reports the frame relative to the parent to onLayout, once", async () => {
  const onLayout = jest.fn();
  render(
    <View style={{ margin: 20, padding: 10 }}>
      <View style={{ height: 50 }} onLayout={onLayout} />
    </View>,
  );

  await settleLayout();
  await settleLayout();

  const layout = { x: 10, y: 10, width: 240, height: 50 };
  expect(onLayout.mock.calls).toEqual([
    [{ persist: expect.any(Function), nativeEvent: { layout } }],
  ]);
});

test("measures the latest render through a ref", () => {
  const ref = createRef();
  const { rerender } = render(<View ref={ref} style={{ height: 50 }} />);
  ref.current.getBoundingClientRect();

  rerender(<View ref={ref} style={{ height: 70 }} />);

  expect(ref.current.getBoundingClientRect()).toEqual({ x: 0, y: 0, width: 300, height: 70 });
});

test("gives the window and the insets of a new device to a mounted component", async () => {
  function Subject() {
    const style = { width: useWindowDimensions().width / 2, height: useSafeAreaInsets().top };
    return <View testID="subject" style={style} />;
  }
  render(<Subject />);

  await setDevice({ ...DEVICE, width: 800, insets: { ...INSETS, top: 24 } });

  expect(await getSubjectFrame()).toMatchObject({ width: 400, height: 24 });
});

// The expected widths are Chromium's, for the same font file.
describe("text", () => {
  test("is kerned", async () => {
    expect((await renderText("AVA")).width).toBeCloseTo(184.4, 0);
  });

  test("uses tabular numerals on request", async () => {
    expect((await renderText("111", { fontVariant: ["tabular-nums"] })).width).toBeCloseTo(
      163.2,
      0,
    );
  });

  test("is measured after its transform and letter spacing", async () => {
    const frame = await renderText("rest", { textTransform: "uppercase", letterSpacing: 5 });

    expect(frame.width).toBeCloseTo(257, 0);
  });

  test("grows by the font scale", async () => {
    await setDevice({ ...DEVICE, fontScale: 2 });

    expect((await renderText("A", { lineHeight: 120 })).height).toBe(240);
  });
});
