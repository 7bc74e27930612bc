import { type ReactElement, useEffect, useState } from 'react';

import { Row } from './Stack';

/** The second tap of a double tap must not reach the button that replaces the first one. */
const TAP_GUARD_MS = 250;

/** A row of buttons that ignores taps just after it mounts. */
export function ActionRow({ children }: { children: ReactElement | ReactElement[] }): ReactElement {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Row gap="md" align="stretch" style={{ pointerEvents: isGuarded ? 'none' : 'auto' }}>
      {children}
    </Row>
  );
}
