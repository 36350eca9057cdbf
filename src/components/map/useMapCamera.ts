import type { MapBounds } from '@constancia/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { SimultaneousGesture } from 'react-native-gesture-handler';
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
  { south, west, north, east }: MapBounds,
  size: MapSize,
  onBoundsChange?: (bounds: MapBounds) => void,
): MapCameraControl {
  const fittedCamera = useMemo(
    () => fitCamera({ south, west, north, east }, size),
    [south, west, north, east, size],
  );
  // Null until the user moves the map.
  const [cameras, setCameras] = useState<{ live: MapCamera; committed?: MapCamera } | null>(null);
  const committedCamera = cameras?.committed;
  const committedProjection = useMemo(
    () => createProjection(committedCamera ?? fittedCamera, size),
    [committedCamera, fittedCamera, size],
  );

  const reportBounds = useEffectEvent(() => {
    onBoundsChange?.(committedProjection.bounds);
  });
  useEffect(() => {
    if (committedCamera) reportBounds();
  }, [committedCamera]);

  const gesture = useMemo(() => {
    const moveCamera = (transform: (camera: MapCamera) => MapCamera): void =>
      setCameras((current) => ({ ...current, live: transform(current?.live ?? fittedCamera) }));
    const commitCamera = (): void =>
      setCameras((current) => current && { ...current, committed: current.live });
    return Gesture.Simultaneous(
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
  }, [fittedCamera, size]);

  const liveCamera = cameras?.live ?? fittedCamera;
  const setCamera = (camera: MapCamera): void => setCameras({ live: camera, committed: camera });
  return {
    liveProjection: createProjection(liveCamera, size),
    committedProjection,
    gesture,
    applyZoom: (factor) => setCamera(zoomCamera(liveCamera, factor)),
    resetCamera: () => setCamera(fittedCamera),
  };
}
