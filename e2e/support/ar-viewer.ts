import { POSITION_PRESETS } from '../../dev/position-presets';
import type { LaunchOptions, PreviewApp } from './preview-app';

/** Opens the AR tab with every permission granted; by default at Matsue Castle, facing the keep. */
export function launchArViewer(
  app: PreviewApp,
  controls: LaunchOptions['controls'] = {},
  permissions: LaunchOptions['permissions'] = {},
) {
  return app.launch({
    path: '/ar',
    controls: { position: POSITION_PRESETS['Matsue Castle'], headingDegrees: 0, ...controls },
    permissions: { camera: 'granted', location: 'granted', motion: 'granted', ...permissions },
  });
}
