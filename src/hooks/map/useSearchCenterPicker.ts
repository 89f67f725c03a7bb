import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppRuntime } from '~/hooks/useAppRuntime';
import { useSearchQuery } from '~/hooks/useCurrentSearch';
import { formatCoordinates, type Coordinates } from '~/lib/coordinates';
import { MIN_ZOOM, type MapCamera } from '~/lib/map/camera';
import { parseCoordinates, type CoordinateErrorCode } from '~/lib/parseCoordinates';

/** A phone shows about 10 km: a town with its surroundings. */
const PICKER_ZOOM = 12;
const WORLD_CAMERA = { center: { latitude: 35, longitude: 10 }, zoom: MIN_ZOOM };

/** Keeps the map and the coordinates field in step. The field's text is what gets submitted. */
export function useSearchCenterPicker() {
  const navigation = useNavigation();
  const { settingsStore, locationStore } = useAppRuntime();
  const center = useSearchQuery()?.searchCenter;
  const [targetCamera, setTargetCamera] = useState(
    center ? { center, zoom: PICKER_ZOOM } : WORLD_CAMERA,
  );
  const currentCamera = useRef(targetCamera);
  const [text, setText] = useState(center ? formatCoordinates(center) : '');
  const [errorCode, setErrorCode] = useState<CoordinateErrorCode | null>(null);

  function moveCamera(getCamera: (current: MapCamera) => MapCamera) {
    currentCamera.current = getCamera(currentCamera.current);
    setTargetCamera(currentCamera.current);
  }

  function replaceText(newText: string) {
    setText(newText);
    setErrorCode(null);
  }

  function closeWithCenter(manualCenter: Coordinates | null) {
    settingsStore.getState().setManualSearchCenter(manualCenter);
    navigation.goBack();
  }

  return {
    targetCamera,
    text,
    errorCode,
    moveCamera,

    handleCameraChange(camera: MapCamera, isGesture: boolean) {
      currentCamera.current = camera;
      if (isGesture) replaceText(formatCoordinates(camera.center));
    },

    selectPoint(point: Coordinates) {
      moveCamera(({ zoom }) => ({ center: point, zoom }));
      replaceText(formatCoordinates(point));
    },

    changeText(newText: string) {
      replaceText(newText);
      const result = parseCoordinates(newText);
      if ('error' in result) return;
      moveCamera(({ zoom }) => ({ center: result.coordinates, zoom: Math.max(zoom, PICKER_ZOOM) }));
    },

    submitCoordinates() {
      const result = parseCoordinates(text);
      if ('error' in result) setErrorCode(result.error);
      else closeWithCenter(result.coordinates);
    },

    returnToDevicePosition() {
      const { permission, requestPermission } = locationStore.getState();
      if (permission !== 'granted') void requestPermission();
      closeWithCenter(null);
    },
  };
}

export type SearchCenterPicker = ReturnType<typeof useSearchCenterPicker>;
