import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { computeLayout } from "./computeLayout";
import { findFaults } from "./findFaults";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const DEVICE = { width: 300, height: 400, insets: NO_INSETS, fontScale: 1, minDialSize: 200 };
const NOTCH_DEVICE = { ...DEVICE, insets: { ...NO_INSETS, top: 40, bottom: 30 } };
const FONT = { fontFamily: "Barlow-Bold", fontSize: 20, lineHeight: 24 };

function Label({ style, ...textProps }) {
  return <Text style={[FONT, style]} {...textProps} />;
}

function renderFaults(element, device = DEVICE) {
  render(element);
  return findFaults(computeLayout(screen.toJSON(), device), device);
}

function renderMessages(element, device) {
  return renderFaults(element, device).map(({ message }) => message);
}

test("names the faulty element, its frame and its path", () => {
  const [fault] = renderFaults(
    <View>
      <View testID="card" style={{ height: 10 }}>
        <Label style={{ height: 24 }}>Rest</Label>
      </View>
    </View>,
  );

  expect(fault).toMatchObject({
    element: 'Text "Rest" (300x24 at 0,0)',
    path: 'View[0] > #card > "Rest"',
  });
});

test("ignores a screen that another one covers", () => {
  const screenElement = createElement("RNSScreen", { "aria-hidden": true }, <Pressable />);

  expect(renderMessages(screenElement)).toEqual([]);
});

describe("zero size", () => {
  test("reports a control without height", () => {
    expect(renderMessages(<Pressable />)).toEqual(["has zero height"]);
  });

  test("reports a measuring view that flexes in a parent without height", () => {
    const messages = renderMessages(
      <View style={{ height: 0 }}>
        <View style={{ flex: 1 }} onLayout={() => {}} />
      </View>,
    );

    expect(messages).toEqual(["has zero height"]);
  });

  test("allows an empty spacer", () => {
    expect(renderMessages(<View style={{ width: 0 }} />)).toEqual([]);
  });
});

describe("overflow of the parent", () => {
  test("reports a child that is wider than its parent", () => {
    const messages = renderMessages(
      <View style={{ width: 100 }}>
        <View style={{ width: 120, height: 10 }} />
      </View>,
    );

    expect(messages).toEqual(["overflows the right of its parent (100x10 at 0,0) by 20"]);
  });

  test("allows the overflow that a negative margin declares", () => {
    const messages = renderMessages(
      <View style={{ width: 100 }}>
        <View style={{ marginHorizontal: -8, height: 10 }} />
      </View>,
    );

    expect(messages).toEqual([]);
  });

  test("allows the overflow that a negative inset declares", () => {
    const messages = renderMessages(
      <View style={{ height: 100 }}>
        <View style={{ position: "absolute", inset: -6 }} />
      </View>,
    );

    expect(messages).toEqual([]);
  });

  test("allows a parent to clip a shape", () => {
    const messages = renderMessages(
      <View style={{ width: 50, overflow: "hidden" }}>
        <View style={{ width: 100, height: 100 }} />
      </View>,
    );

    expect(messages).toEqual([]);
  });

  test("reports a parent that clips text", () => {
    const messages = renderMessages(
      <View style={{ width: 50, overflow: "hidden" }}>
        <Label style={{ width: 100 }}>Rest</Label>
      </View>,
    );

    expect(messages).toEqual(["overflows the right of its parent (50x24 at 0,0) by 50"]);
  });

  test("allows overflow along the axis of a scroll view", () => {
    const messages = renderMessages(
      <ScrollView horizontal>
        <Label style={{ width: 900 }}>Rest</Label>
      </ScrollView>,
    );

    expect(messages).toEqual([]);
  });

  test("reports overflow across the axis of a scroll view", () => {
    const messages = renderMessages(
      <ScrollView>
        <View style={{ width: 900, height: 10 }} />
      </ScrollView>,
    );

    expect(messages).toEqual(["overflows the right of its parent (300x10 at 0,0) by 600"]);
  });
});

describe("overflow of the safe area", () => {
  test("reports text under the notch", () => {
    expect(renderMessages(<Label>Rest</Label>, NOTCH_DEVICE)).toEqual([
      "overflows the top of the safe area (300x330 at 0,40) by 40",
    ]);
  });

  test("allows a backdrop that covers the window", () => {
    expect(renderMessages(<Pressable style={StyleSheet.absoluteFill} />, NOTCH_DEVICE)).toEqual([]);
  });

  test("allows text that scrolls clear of the home bar", () => {
    const messages = renderMessages(
      <ScrollView contentContainerStyle={{ paddingTop: 900, paddingBottom: 30 }}>
        <Label>Rest</Label>
      </ScrollView>,
      NOTCH_DEVICE,
    );

    expect(messages).toEqual([]);
  });

  test("reports text that is under the home bar at the end of the scroll", () => {
    const messages = renderMessages(
      <ScrollView contentContainerStyle={{ paddingTop: 900 }}>
        <Label>Rest</Label>
      </ScrollView>,
      NOTCH_DEVICE,
    );

    expect(messages).toEqual(["overflows the bottom of the safe area (300x330 at 0,40) by 30"]);
  });
});

describe("cut text", () => {
  test("allows text that wraps between words", () => {
    expect(renderMessages(<Label style={{ width: 100 }}>Mountain climbers</Label>)).toEqual([]);
  });

  test("allows text that wraps after a hyphen", () => {
    expect(renderMessages(<Label style={{ width: 60 }}>Push-ups</Label>)).toEqual([]);
  });

  test("reports truncation by numberOfLines", () => {
    const messages = renderMessages(
      <Label numberOfLines={1} style={{ width: 100 }}>
        Mountain climbers
      </Label>,
    );

    expect(messages).toEqual([
      "is truncated: 162.6 of text needs 2 lines of 100, and numberOfLines is 1",
    ]);
  });

  test("reports a word that breaks across lines", () => {
    expect(renderMessages(<Label style={{ width: 60 }}>Mountain</Label>)).toEqual([
      'breaks the word "Mountain", which is 81.5 wide, in a line of 60',
    ]);
  });

  test("reports text that is taller than its box", () => {
    const messages = renderMessages(
      <View style={{ width: 100, height: 30 }}>
        <Label>Mountain climbers</Label>
      </View>,
    );

    expect(messages).toEqual(["has 48 of text in a box 30 high"]);
  });
});

test("reports a dial below the device's minimum", () => {
  expect(renderMessages(<View testID="dial" style={{ width: 180, height: 180 }} />)).toEqual([
    "has a diameter of 180, and minDialSize is 200",
  ]);
});
