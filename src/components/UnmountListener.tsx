import {useEffect, useEffectEvent} from 'react';

interface UnmountListenerProps {
  onUnmount?: () => void;
}

/**
 * Reports when a `Modal` has closed. `Modal.onDismiss` exists only on iOS, but
 * every platform unmounts the modal's children once it is off screen.
 */
export function UnmountListener({onUnmount}: UnmountListenerProps): null {
  const handleUnmount = useEffectEvent(() => onUnmount?.());
  useEffect(() => () => handleUnmount(), []);
  return null;
}
