import { memoize } from 'es-toolkit';
import { divIcon, icon, type DivIcon } from 'leaflet';

import pinUrl from '../assets/map-pin.svg';
import classes from './map.module.css';

export const PIN_ICON = icon({ iconUrl: pinUrl, iconSize: [36, 46], iconAnchor: [18, 44], className: classes.pin });
export const VERTEX_ICON = divIcon({ className: classes.vertex, iconSize: [12, 12] });

/** Returns the icon of the stop at `index`. It sits above the stop, so that a line's vertex there can be dragged. */
export const getStopIcon = memoize((index: number): DivIcon =>
  divIcon({ className: classes.stop, html: String(index + 1), iconSize: [26, 26], iconAnchor: [13, 32] }),
);
