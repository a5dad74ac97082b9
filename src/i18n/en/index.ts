import { account } from './account';
import { ar } from './ar';
import { common } from './common';
import { course } from './course';
import { event } from './event';
import { favorite } from './favorite';
import { frame } from './frame';
import { map } from './map';
import { offline } from './offline';
import { settings } from './settings';
import { spot } from './spot';

export const en = { account, ar, common, course, event, favorite, frame, map, offline, settings, spot };

/** English defines the keys; the other catalogs must have the same ones. */
export type Catalog = typeof en;
