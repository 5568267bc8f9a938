import { FlashList } from "@shopify/flash-list";
import { useDeferredValue } from "react";
import { useLayout } from "../context/LayoutContext";

// FlashList mounts this far beyond the viewport. On a TV a held direction must always find a target.
const DRAW_DISTANCE = { tv: 480, phone: 250 };

// Anchoring would scroll a routine that was inserted first out of view.
const NO_ANCHORING = { disabled: true };

function getItemKey(item) {
  return item.id;
}

/** A FlashList of focusable items with an `id`. Cells need padding for the focus outline. */
export function RecyclingList(listProps) {
  const { isTV, scale, select } = useLayout();
  // The first render mounts only the visible items, so that the screen appears sooner.
  const drawDistance = useDeferredValue(select(DRAW_DISTANCE) * scale, 0);

  return (
    <FlashList
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={NO_ANCHORING}
      drawDistance={drawDistance}
      snapToAlignment={isTV ? "item" : undefined}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={!isTV}
      {...listProps}
    />
  );
}
