import { type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { MapHandle } from '@/types/map';

type CameraCommand = (map: MapHandle) => void;

/** Exposes a handle on `ref` that holds the latest camera command until the map is ready for it. */
export function useMapHandle(ref: Ref<MapHandle> | undefined) {
  const mapRef = useRef<MapHandle>(null);
  const pendingCommandRef = useRef<CameraCommand | null>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => {
    function runCommand(command: CameraCommand) {
      const readyMap = isReady ? mapRef.current : null;
      pendingCommandRef.current = readyMap ? null : command;
      if (readyMap) command(readyMap);
    }
    return {
      moveCamera: (camera) => runCommand((map) => map.moveCamera(camera)),
      fitBounds: (bounds) => runCommand((map) => map.fitBounds(bounds)),
    };
  }, [isReady]);

  useEffect(() => {
    if (isReady && mapRef.current) pendingCommandRef.current?.(mapRef.current);
  }, [isReady]);

  return { mapRef, markReady: () => setIsReady(true) };
}
