import { previewControls } from '../preview-controls';

/** Shows in the control panel what a phone would hand to another app. */
export function recordOutgoingUri(uri: string): Promise<void> {
  previewControls.setState(({ outgoingUris }) => ({ outgoingUris: [...outgoingUris, uri] }));
  return Promise.resolve();
}
