import type { SpotOption } from '../api/api-types';
import { useSpotsById } from '../api/queries';
import type { CourseValues } from '../content/content-values';
import { toPosition } from '../lib/coordinates';
import { getLengthKm, type Position } from '../lib/course-line';

export type CourseGeometry = { stops: SpotOption[]; line: Position[]; distanceKm: number };

/** An empty polyline stands for straight lines between the stops, as it does on the server. */
export function useCourseGeometry({ stopSpotIds, polyline }: CourseValues): CourseGeometry {
  const spotsById = useSpotsById();
  const stops = stopSpotIds.flatMap((spotId) => spotsById.get(spotId) ?? []);
  const line = polyline.length > 0 ? polyline : stops.map(toPosition);
  return { stops, line, distanceKm: getLengthKm(line) };
}
