import { OverviewMap } from '@/components/map/overview-map';
import type { MapsCapability } from '@/device/maps';

export const previewMaps: MapsCapability = { MapView: OverviewMap };
