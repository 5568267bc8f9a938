import { useLayoutEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { createFocusScope } from "../../services/createFocusScope";

function ignoreFocusRequest() {}

/** Creates the focus scope of a screen or dialog. A phone has no focused control to restore. */
export function useNewFocusScope(defaultFocusId) {
  const { focusEngine, isTV } = useServices();
  const [scope] = useState(() =>
    createFocusScope({
      requestFocus: isTV ? focusEngine.requestFocus : ignoreFocusRequest,
      defaultFocusId,
    }),
  );
  useLayoutEffect(() => scope.setDefaultFocusId(defaultFocusId), [scope, defaultFocusId]);
  return scope;
}
