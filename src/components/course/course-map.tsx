import type { ReactElement } from 'react';

import { GuideMap } from '@/components/map/guide-map';
import type { CameraTarget, MapContent } from '@/device/maps';
import { useLanguage } from '@/hooks/use-language';
import { getCourseRoute } from '@/lib/course-route';
import { isStopPassed, MAP_STOP_STATUSES, type WalkStop } from '@/lib/course-walk';
import { toCoordinates } from '@/lib/map-projection';
import { createMapPin } from '@/lib/pin-clusters';
import type { Course } from '@/services/api-types';

const MAX_COURSE_ZOOM = 16;

type CourseMapProps = Omit<MapContent, 'stops' | 'route'> & { polyline: Course['polyline']; stops: WalkStop[] };

/** Returns the target that shows the whole course. `stops` must not be empty. */
export function getCourseCameraTarget(polyline: Course['polyline'], stops: WalkStop[]): CameraTarget {
  return { coordinates: [...polyline.map(toCoordinates), ...stops.map(({ spot }) => spot)], maxZoom: MAX_COURSE_ZOOM };
}

/** Fills its parent with the route and its numbered stops. */
export function CourseMap({ polyline, stops, ...mapContent }: CourseMapProps): ReactElement {
  const language = useLanguage();
  const spots = stops.map(({ spot }) => spot);
  const route = getCourseRoute(polyline, spots, stops.filter(isStopPassed).length);
  const mapStops = stops.map(({ spot, number, status }) => ({
    ...createMapPin(spot, language),
    number,
    status: MAP_STOP_STATUSES[status],
  }));

  return <GuideMap {...mapContent} route={route} stops={mapStops} />;
}
