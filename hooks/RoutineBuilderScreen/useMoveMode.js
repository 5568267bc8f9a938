import { useState } from "react";

/** The remote's move mode, for a block or an item: OK picks it up and drops it, and Back cancels. */
export function useMoveMode({ scope, draft }) {
  const [move, setMove] = useState(null);

  return {
    movingKey: move?.key ?? null,
    start: (key, focusId) => setMove({ key, focusId, blocks: draft.blockStore.getValue() }),
    drop: () => setMove(null),

    cancel() {
      draft.changeBlocks(() => move.blocks);
      scope.moveFocus(move.focusId);
      setMove(null);
    },
  };
}
