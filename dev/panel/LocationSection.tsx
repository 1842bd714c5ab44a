import {
  calculateBearingDeg,
  type Coordinates,
  offsetCoordinates,
  RADIANS_PER_DEGREE,
} from '@domain/geometry/coordinates';
import { decodePolyline, getPointAtOffset, projectOntoLine } from '@domain/geometry/polyline';
import { WALKING_SPEED_M_PER_S } from '@domain/routing/route-candidate';

import { bundledTown } from '../../bundled-town';
import { DEFAULT_ACCURACY_M } from '../preview/phone-settings';
import { ActionButton, Section, Toggle } from './Controls';
import { PositionPicker } from './PositionPicker';
import type { SectionProps } from './section-props';

const FAST_SPEED_M_PER_S = 10 * WALKING_SPEED_M_PER_S;
const WEAK_ACCURACY_M = 90;
const OFF_ROUTE_DISTANCE_M = 100;
const FAR_DISTANCE_M = 40_000;

/** Returns a point to the right of the route, beside `position`. */
function findOffRoutePosition(routePolyline: string, position: Coordinates): Coordinates {
  const line = decodePolyline(routePolyline);
  const { offsetM } = projectOntoLine(position, line);
  const bearingDeg = calculateBearingDeg(
    getPointAtOffset(line, offsetM - 30),
    getPointAtOffset(line, offsetM + 30),
  );
  const angleRad = (bearingDeg + 90) * RADIANS_PER_DEGREE;
  return offsetCoordinates(
    position,
    OFF_ROUTE_DISTANCE_M * Math.sin(angleRad),
    OFF_ROUTE_DISTANCE_M * Math.cos(angleRad),
  );
}

export function LocationSection({ phone }: SectionProps) {
  const { centre } = bundledTown.config;
  const { position, accuracyM } = phone.getSettings();
  const { routePolyline } = phone.stores.walk.getState();
  const moveTo = (target: Coordinates | null) => phone.updateSettings({ position: target });

  return (
    <Section title="Position">
      <PositionPicker position={position} routePolyline={routePolyline} onPick={moveTo} />
      <div className="panel-buttons">
        <ActionButton label="Town centre" onPress={() => moveTo(centre)} />
        <ActionButton
          label="Far from town"
          onPress={() => moveTo(offsetCoordinates(centre, 0, FAR_DISTANCE_M))}
        />
        <ActionButton label="No fix" isDisabled={!position} onPress={() => moveTo(null)} />
      </div>
      <div className="panel-buttons">
        {phone.isWalking ? (
          <ActionButton label="Stop walking" isPrimary onPress={() => phone.stopWalking()} />
        ) : (
          <ActionButton
            label="Walk the route"
            isPrimary
            isDisabled={!routePolyline}
            onPress={() => phone.walkRoute(WALKING_SPEED_M_PER_S)}
          />
        )}
        <ActionButton
          label="10× speed"
          isDisabled={!routePolyline}
          onPress={() => phone.walkRoute(FAST_SPEED_M_PER_S)}
        />
        <ActionButton
          label="Leave the route"
          isDisabled={!routePolyline}
          onPress={() =>
            routePolyline && moveTo(findOffRoutePosition(routePolyline, position ?? centre))
          }
        />
      </div>
      <Toggle
        label="Weak GPS"
        isOn={accuracyM > DEFAULT_ACCURACY_M}
        onChange={(isWeak) =>
          phone.updateSettings({ accuracyM: isWeak ? WEAK_ACCURACY_M : DEFAULT_ACCURACY_M })
        }
      />
    </Section>
  );
}
