import { act, screen } from "@testing-library/react-native";
import { cloneElement } from "react";
import { Dimensions, ScrollView, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useObservable } from "../../context/useObservable";
import { createObservable } from "../../utils/createObservable";
import { computeLayout } from "./computeLayout";
import { PIXEL_RATIO } from "./devices";
import { listNodes } from "./nodes";

/* Gives Jest's mocked views what a device gives real ones: a window, measurements and onLayout. */

const FRAME_MS = 16;
const MAX_SETTLE_FRAME_COUNT = 30;

const currentDevice = createObservable(null);
const reportedLayouts = new WeakMap();
// A list measures every cell in turn, so the layout is kept until a view renders or unmounts.
let cachedLayout = null;

function getLayout() {
  if (!cachedLayout) {
    const root = computeLayout(screen.toJSON(), currentDevice.getValue());
    const nodes = listNodes(root).filter(({ props }) => props.instance);
    cachedLayout = {
      root,
      nodesByInstance: new Map(nodes.map((node) => [node.props.instance, node])),
    };
  }
  return cachedLayout;
}

function getFrame(instance) {
  return getLayout().nodesByInstance.get(instance).frame;
}

function getRelativeFrame(frame, origin) {
  return { ...frame, x: frame.x - origin.x, y: frame.y - origin.y };
}

for (const { prototype } of [View, Text, ScrollView]) {
  const { render, componentWillUnmount } = prototype;
  Object.assign(prototype, {
    // A ref holds the mock's instance, so each host element names the instance that rendered it.
    render() {
      cachedLayout = null;
      return cloneElement(render.call(this), { instance: this });
    },

    componentWillUnmount() {
      cachedLayout = null;
      componentWillUnmount?.call(this);
    },

    getBoundingClientRect() {
      return getFrame(this);
    },

    measureLayout(relativeInstance, onSuccess) {
      const { x, y, width, height } = getRelativeFrame(getFrame(this), getFrame(relativeInstance));
      onSuccess(x, y, width, height);
    },
  });
}

useSafeAreaInsets.mockImplementation(function useDeviceInsets() {
  return useObservable(currentDevice).insets;
});

/** Changes the window size, the insets and the font scale, as a rotation or a system setting does. */
export async function setDevice(device) {
  const { width, height, fontScale } = device;
  const metrics = { width, height, fontScale, scale: PIXEL_RATIO };
  await act(async () => {
    cachedLayout = null;
    currentDevice.setValue(device);
    Dimensions.set({ window: metrics, screen: metrics });
  });
}

/** Calls onLayout of each view whose frame has changed since its last call. */
function emitLayoutEvents(nodes) {
  for (const { props, frame, parent } of nodes) {
    if (!props.onLayout) continue;
    const layout = getRelativeFrame(frame, parent.frame);
    if (reportedLayouts.get(props.instance) === JSON.stringify(layout)) continue;
    reportedLayouts.set(props.instance, JSON.stringify(layout));
    props.onLayout({ persist() {}, nativeEvent: { layout } });
  }
}

/** Emits layout events frame by frame until nothing renders, and returns the root layout node. */
export async function settleLayout() {
  for (let frameCount = 0; frameCount < MAX_SETTLE_FRAME_COUNT; frameCount += 1) {
    const { root, nodesByInstance } = getLayout();
    await act(async () => {
      emitLayoutEvents(nodesByInstance.values());
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
    if (getLayout().root === root) return root;
  }
  throw new Error(`The layout still changed after ${MAX_SETTLE_FRAME_COUNT} frames`);
}
