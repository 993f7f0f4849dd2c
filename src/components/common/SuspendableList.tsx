import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type Ref, use, useEffect, useState } from 'react';
import { IsScreenHiddenContext } from '@/src/context/screenDisplay';
import { useIsOpening } from '@/src/hooks/useIsOpening';

/** FlashList's default on phones. Its default in a browser mounts twice as many rows outside the viewport. */
const DRAW_DISTANCE = 250;

export type SuspendableListProps<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T>> };

/**
 * A FlashList whose effects are suspended while its screen is hidden. It would otherwise measure every row as
 * zero high, and mount all of them.
 */
export function SuspendableList<T>(props: SuspendableListProps<T>): ReactElement {
  const drawDistance = useIsOpening() ? 0 : DRAW_DISTANCE;
  const isHidden = use(IsScreenHiddenContext);
  const [wasHidden, setWasHidden] = useState(isHidden);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- this must follow FlashList's own effects
  useEffect(() => setWasHidden(isHidden), [isHidden]);

  // Until its effects have resumed, FlashList keeps its rendered indexes and would read past shorter data.
  const [activeProps, setActiveProps] = useState(props);
  if (!isHidden && !wasHidden && activeProps !== props) setActiveProps(props);

  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <FlashList drawDistance={drawDistance} {...activeProps} />
    </Activity>
  );
}
