import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { MapLayout } from './useMapLayout';

import { computeDistanceMeters } from '~/lib/coordinates';
import {
  convertCameraToRegion,
  convertRegionToCamera,
  fitCircle,
  isSameRegion,
  type MapCamera,
  type MapRegion,
} from '~/lib/map/camera';
import type { SearchQuery } from '~/lib/searchQuery';

/** A new fix within this share of the radius leaves the map where the user has moved it. */
const REFIT_DISTANCE_RATIO = 0.1;

/**
 * Fits the search circle at first, and again for another radius, center or focused species. A
 * banner that changes the map's height refits it only until the user has moved the map.
 */
export function useMapCamera(
  { searchCenter, radiusMeters }: SearchQuery,
  speciesKey: string | null,
  { mapSize, isMeasured }: MapLayout,
) {
  const fittedCamera = fitCircle(searchCenter, radiusMeters, mapSize);
  // The region is predicted from the target camera, so that pins load during its animation.
  const predictRegion = (camera: MapCamera) =>
    isMeasured ? convertCameraToRegion(camera, mapSize) : null;
  const [targetCamera, setTargetCamera] = useState(fittedCamera);
  const [region, setRegion] = useState(predictRegion(fittedCamera));
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const currentCamera = region ? convertRegionToCamera(region, mapSize.width) : targetCamera;

  function changeCamera(camera: MapCamera, { isUserMove }: { isUserMove: boolean }) {
    setTargetCamera(camera);
    setRegion(predictRegion(camera));
    setHasUserMoved(isUserMove);
  }

  const recenter = () => changeCamera(fittedCamera, { isUserMove: false });

  const fit = { searchCenter, radiusMeters, speciesKey, isMeasured, mapHeight: mapSize.height };
  const [lastFit, setLastFit] = useState(fit);
  const centerShiftMeters = computeDistanceMeters(lastFit.searchCenter, searchCenter);
  const needsFit =
    radiusMeters !== lastFit.radiusMeters ||
    isMeasured !== lastFit.isMeasured ||
    (mapSize.height !== lastFit.mapHeight && !hasUserMoved) ||
    centerShiftMeters > radiusMeters * REFIT_DISTANCE_RATIO ||
    (speciesKey !== null && speciesKey !== lastFit.speciesKey);
  if (needsFit) recenter();
  if (needsFit || speciesKey !== lastFit.speciesKey) setLastFit(fit);

  // A map that mounts again on the next focus starts from the target camera.
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (!isFocused && !needsFit) setTargetCamera(currentCamera);
  }

  return {
    targetCamera,
    region,
    currentCamera,
    moveCamera: (camera: MapCamera) => changeCamera(camera, { isUserMove: true }),
    recenter,
    handleRegionChange(reportedRegion: MapRegion, isGesture: boolean) {
      if (isGesture) setHasUserMoved(true);
      if (!region || !isSameRegion(region, reportedRegion)) setRegion(reportedRegion);
    },
  };
}
