import { type MouseEvent, useMemo } from 'react';

import {
  calculateOffsetM,
  type Coordinates,
  offsetCoordinates,
} from '@domain/geometry/coordinates';
import { decodePolyline } from '@domain/geometry/polyline';

import { bundledTown } from '../../bundled-town';

const VIEW_WIDTH_M = 900;
const VIEW_HEIGHT_M = 540;
const { centre } = bundledTown.config;

/** Returns metres east and south of the town's centre, which are the drawing's units. */
function projectPosition(position: Coordinates) {
  const { eastM, northM } = calculateOffsetM(centre, position);
  return { x: Math.round(eastM), y: Math.round(-northM) };
}

function createPathData(line: readonly Coordinates[]): string {
  return `M${line
    .map(projectPosition)
    .map(({ x, y }) => `${x} ${y}`)
    .join('L')}`;
}

interface PositionPickerProps {
  position: Coordinates | null;
  routePolyline: string | null;
  onPick(position: Coordinates): void;
}

export function PositionPicker({ position, routePolyline, onPick }: PositionPickerProps) {
  const streetPathData = useMemo(
    () =>
      bundledTown
        .getStreetGraph()
        .edges.map(({ line }) => createPathData(line))
        .join(''),
    [],
  );
  const { x, y } = projectPosition(position ?? centre);

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent<SVGSVGElement>) {
    const point = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    onPick(offsetCoordinates(centre, point.x, -point.y));
  }

  return (
    <svg
      className="position-picker"
      role="img"
      aria-label="Streets around the phone. Click to move it."
      viewBox={`${x - VIEW_WIDTH_M / 2} ${y - VIEW_HEIGHT_M / 2} ${VIEW_WIDTH_M} ${VIEW_HEIGHT_M}`}
      onClick={handleClick}
    >
      <path className="streets" d={streetPathData} />
      {routePolyline && (
        <path className="route" d={createPathData(decodePolyline(routePolyline))} />
      )}
      {position && <circle cx={x} cy={y} r={18} />}
    </svg>
  );
}
