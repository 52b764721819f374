import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';

import type { BaseMapProps } from '@/components/map/base-map';
import type { PhoneOutcomes } from '@/dev/fakes/phone-outcomes';
import { createViewport, unprojectPoint, type Camera, type ScreenPoint } from '@/domain/geo/camera';
import type { CityIndex } from '@/domain/places/city-index';

import { interpolateFlight, panCamera, zoomCamera } from './camera-movement';
import { drawBaseMap } from './draw-base-map';
import { loadGeography, type Geography } from './geography';

const IDLE_DELAY_MS = 120;
const MAX_TAP_DISTANCE_DP = 6;
const WHEEL_DP_PER_ZOOM = 300;

function getEventPoint({ nativeEvent }: MouseEvent): ScreenPoint {
  return { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
}

/** Borders and city names on a 2D canvas, with the props and camera events of the Google map. */
export function createFakeBaseMap(
  cityIndex: CityIndex,
  getOutcome: () => PhoneOutcomes['base map'],
): ComponentType<BaseMapProps> {
  const geographyPromise = loadGeography();
  const cities = cityIndex.listCities();

  return function FakeBaseMap(props: BaseMapProps): ReactElement {
    const { ref, size, initialCamera, liveCamera, isInteractive, onCameraIdle, onPress } = props;
    const [camera, setCamera] = useState(initialCamera);
    const [geography, setGeography] = useState<Geography | null>(null);
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const flightFrameId = useRef(0);
    const dragDistanceDp = useRef(0);
    const reportLoaded = useEffectEvent(props.onLoaded);

    useEffect(() => {
      if (getOutcome() === 'loaded') void geographyPromise.then(setGeography).then(() => reportLoaded());
    }, []);

    useEffect(() => {
      if (canvasRef.current && geography) drawBaseMap(canvasRef.current, camera, size, geography, cities);
    }, [camera, size, geography]);

    useEffect(() => {
      liveCamera.set(camera);
      const idleTimer = setTimeout(() => onCameraIdle(camera), IDLE_DELAY_MS);
      return () => clearTimeout(idleTimer);
    }, [camera, liveCamera, onCameraIdle]);

    const moveCamera = useCallback(
      (target: Camera, durationMs: number) => {
        const start = { camera: liveCamera.get(), timeMs: performance.now() };
        const showNextFrame = (): void => {
          const elapsedMs = performance.now() - start.timeMs;
          if (elapsedMs >= durationMs) return setCamera(target);
          setCamera(interpolateFlight(start.camera, target, elapsedMs / durationMs));
          flightFrameId.current = requestAnimationFrame(showNextFrame);
        };
        cancelAnimationFrame(flightFrameId.current);
        showNextFrame();
      },
      [liveCamera],
    );
    useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

    function startDrag({ currentTarget, pointerId }: PointerEvent): void {
      currentTarget.setPointerCapture(pointerId);
      cancelAnimationFrame(flightFrameId.current);
      dragDistanceDp.current = 0;
    }

    function continueDrag({ currentTarget, pointerId, movementX, movementY }: PointerEvent): void {
      if (!currentTarget.hasPointerCapture(pointerId)) return;
      dragDistanceDp.current += Math.hypot(movementX, movementY);
      setCamera((current) => panCamera(current, size, { x: movementX, y: movementY }));
    }

    function handleClick(event: MouseEvent): void {
      if (dragDistanceDp.current > MAX_TAP_DISTANCE_DP) return;
      onPress(unprojectPoint(createViewport(camera, size), getEventPoint(event)));
    }

    function zoomAtEvent(event: MouseEvent, zoomDelta: number): void {
      const point = getEventPoint(event);
      setCamera((current) => zoomCamera(current, size, point, zoomDelta));
    }

    return (
      <canvas
        ref={canvasRef}
        data-testid={geography ? 'base-map' : undefined}
        data-camera={JSON.stringify(camera)}
        style={{
          ...size,
          cursor: 'grab',
          touchAction: 'none',
          pointerEvents: isInteractive ? 'auto' : 'none',
        }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onClick={handleClick}
        onDoubleClick={(event) => zoomAtEvent(event, 1)}
        onWheel={(event) => zoomAtEvent(event, -event.deltaY / WHEEL_DP_PER_ZOOM)}
      />
    );
  };
}
