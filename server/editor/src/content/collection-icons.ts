import { CalendarDays, Camera, MapPin, Route, type LucideIcon } from 'lucide-react';

import type { Collection } from '../api/api-types';

export const COLLECTION_ICONS: Record<Collection, LucideIcon> = {
  spots: MapPin,
  courses: Route,
  events: CalendarDays,
  frames: Camera,
};
