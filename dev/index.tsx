import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';

import { ControlPanel } from './control-panel/control-panel';
import { enableMouseSwipes } from './mouse-swipes';
import { previewControls } from './preview-controls';
import { previewDevice } from './preview-device';
import './preview.css';
import { previewHttpAdapter } from './stand-ins/http-adapter';

const MIN_WIDTH_FOR_CONTROL_PANEL = 800;

setWasmUrl(lottieWasmUrl);
enableMouseSwipes();

function PhonePreview(): ReactElement {
  return (
    <AppRoot
      device={previewDevice}
      apiBaseUrl={previewControls.getState().apiBaseUrl}
      httpAdapter={previewHttpAdapter}
    />
  );
}

/** The iframe gives the app a phone-sized window, in which this entry point renders `PhonePreview`. */
function DesktopPreview(): ReactElement {
  return (
    <main className="desktop-preview">
      <iframe title="Kumoji" src={location.href} />
      <ControlPanel />
    </main>
  );
}

registerRootComponent(innerWidth < MIN_WIDTH_FOR_CONTROL_PANEL ? PhonePreview : DesktopPreview);
