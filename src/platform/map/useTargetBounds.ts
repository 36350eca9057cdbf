import type { MapBounds } from '@constancia/domain';
import { useState } from 'react';

/**
 * Returns the region that the map was last told to show. Its identity changes only when the map
 * must move: for new values in `bounds`, or a new `focusBounds` object.
 */
export function useTargetBounds(bounds: MapBounds, focusBounds: MapBounds | undefined): MapBounds {
  const boundsKey = [bounds.south, bounds.west, bounds.north, bounds.east].join();
  const [state, setState] = useState({ boundsKey, focusBounds, target: focusBounds ?? bounds });
  if (state.boundsKey === boundsKey && state.focusBounds === focusBounds) return state.target;

  let { target } = state;
  if (focusBounds && focusBounds !== state.focusBounds) target = focusBounds;
  else if (boundsKey !== state.boundsKey) target = bounds;
  setState({ boundsKey, focusBounds, target });
  return target;
}
