import {useCallback, useRef} from 'react';

interface ActionAfterClose {
  /** Calls `onClose` and defers `action` until `handleClosed`. */
  closeThenRun: (action: () => void) => void;
  /** Pass as the modal's `onClosed`. */
  handleClosed: () => void;
}

/** iOS ignores a modal that is presented while another one is being dismissed. */
export function useActionAfterClose(onClose: () => void): ActionAfterClose {
  const pendingAction = useRef<(() => void) | null>(null);

  const closeThenRun = (action: () => void): void => {
    // A second tap during the closing animation must not replace the first action.
    pendingAction.current ??= action;
    onClose();
  };

  const handleClosed = useCallback(() => {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }, []);

  return {closeThenRun, handleClosed};
}
