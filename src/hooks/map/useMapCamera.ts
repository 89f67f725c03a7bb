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

/** Fits the search circle at first, and again for another radius, center or focused species. */
export function useMapCamera(
  { searchCenter, radiusMeters }: SearchQuery,
  speciesKey: string | null,
  { mapSize, isMeasured }: MapLayout,
) {
  const fittedCamera = fitCircle(searchCenter, radiusMeters, mapSize);
  // The region is predicted from a command, so that pins load during its animation.
  const predictRegion = (camera: MapCamera) =>
    isMeasured ? convertCameraToRegion(camera, mapSize) : null;
  const [command, setCommand] = useState(fittedCamera);
  const [region, setRegion] = useState(predictRegion(fittedCamera));
  const currentCamera = region ? convertRegionToCamera(region, mapSize.width) : command;

  function moveCamera(camera: MapCamera) {
    setCommand(camera);
    setRegion(predictRegion(camera));
  }

  const fit = { searchCenter, radiusMeters, speciesKey, isMeasured };
  const [lastFit, setLastFit] = useState(fit);
  const centerShiftMeters = computeDistanceMeters(lastFit.searchCenter, searchCenter);
  const needsFit =
    radiusMeters !== lastFit.radiusMeters ||
    isMeasured !== lastFit.isMeasured ||
    centerShiftMeters > radiusMeters * REFIT_DISTANCE_RATIO ||
    (speciesKey !== null && speciesKey !== lastFit.speciesKey);
  if (needsFit) moveCamera(fittedCamera);
  if (needsFit || speciesKey !== lastFit.speciesKey) setLastFit(fit);

  // A map that mounts again on the next focus starts from the command.
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (!isFocused && !needsFit) setCommand(currentCamera);
  }

  return {
    command,
    region,
    currentCamera,
    moveCamera,
    recenter: () => moveCamera(fittedCamera),
    handleRegionChange: (reportedRegion: MapRegion) =>
      setRegion((current) =>
        current && isSameRegion(current, reportedRegion) ? current : reportedRegion,
      ),
  };
}
