import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { SimultaneousGesture } from 'react-native-gesture-handler';
import { useTargetBounds } from '../../platform/map/useTargetBounds';
import { createViewport } from '../../platform/map/viewport';
import type { MapViewProps } from '../../platform/views';
import { createProjection, fitCamera, panCamera, zoomCamera } from './mapProjection';
import type { MapCamera, MapProjection, MapSize } from './mapProjection';

interface MapCameraControl {
  /** Follows the fingers during a gesture. */
  liveProjection: MapProjection;
  /** Changes only when a gesture ends, so that the layers are not rebuilt on each frame. */
  committedProjection: MapProjection;
  gesture: SimultaneousGesture;
  applyZoom: (factor: number) => void;
  resetCamera: () => void;
}

export function useMapCamera(
  { bounds, focusBounds, onBoundsChange, onViewportChange }: MapViewProps,
  size: MapSize,
): MapCameraControl {
  const targetBounds = useTargetBounds(bounds, focusBounds);
  // Empty until the user moves the map away from targetBounds.
  const [cameras, setCameras] = useState<{ live?: MapCamera; committed?: MapCamera }>({});
  const [appliedBounds, setAppliedBounds] = useState(targetBounds);
  if (appliedBounds !== targetBounds) {
    setAppliedBounds(targetBounds);
    setCameras({});
  }

  const committedCamera = cameras.committed;
  // Memoized explicitly, because each new identity is reported to the parent.
  const committedProjection = useMemo(
    () => createProjection(committedCamera ?? fitCamera(targetBounds, size), size),
    [committedCamera, targetBounds, size],
  );
  const reportProjection = useEffectEvent((projection: MapProjection) => {
    onViewportChange?.(createViewport(projection.bounds, projection.width));
    if (committedCamera || targetBounds === focusBounds) onBoundsChange?.(projection.bounds);
  });
  useEffect(() => reportProjection(committedProjection), [committedProjection]);

  const moveCamera = (transform: (camera: MapCamera) => MapCamera): void =>
    setCameras((current) => ({ ...current, live: transform(current.live ?? committedProjection) }));
  const commitCamera = (): void => setCameras(({ live }) => ({ live, committed: live }));
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        moveCamera((camera) => panCamera(camera, { x: changeX, y: changeY })),
      )
      .onEnd(commitCamera),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focalOffset = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
        moveCamera((camera) => zoomCamera(camera, scaleChange, focalOffset));
      })
      .onEnd(commitCamera),
  );

  const liveProjection = cameras.live ? createProjection(cameras.live, size) : committedProjection;
  const setCamera = (camera: MapCamera): void => setCameras({ live: camera, committed: camera });
  return {
    liveProjection,
    committedProjection,
    gesture,
    applyZoom: (factor) => setCamera(zoomCamera(liveProjection, factor)),
    resetCamera: () => setCamera(fitCamera(bounds, size)),
  };
}
