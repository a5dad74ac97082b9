import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { POSITION_PRESETS } from '../position-presets';
import { type PermissionName, previewControls } from '../preview-controls';
import { Checkbox, Select, Slider } from './inputs';
import { SignInCode } from './sign-in-code';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'location', label: 'Location' },
  { name: 'camera', label: 'Camera' },
  { name: 'motion', label: 'Motion' },
  { name: 'gallery', label: 'Gallery' },
];
const PERMISSION_STATUSES = { 'Not asked yet': 'undetermined', Granted: 'granted', Denied: 'denied' } as const;
const ROTATIONS = { Upright: 0, 'Turned left': -90, 'Turned right': 90 } as const;
const LUCK_SETTINGS = { 'One in ten': null, Always: true, Never: false };
const MAX_URI_LENGTH = 120;

export function ControlPanel(): ReactElement {
  const { position, permissions, deviceRotation, isLucky, galleryImages, outgoingUris } = useStore(previewControls);
  const { setState } = previewControls;

  return (
    <aside className="control-panel">
      <h1>Simulated phone</h1>

      <h2>Latest sign-in code</h2>
      <SignInCode />

      <h2>Location</h2>
      <Select
        label="Position"
        valuesByName={{ ...POSITION_PRESETS, 'No fix': null }}
        value={position}
        onChange={(value) => setState({ position: value })}
      />
      <Slider name="accuracyMeters" label="Accuracy" unit=" m" min={5} max={300} />
      <Checkbox name="isLocationServiceEnabled" label="Location services" />
      <Checkbox name="isLocationApproximate" label="Approximate location" />

      <h2>Orientation</h2>
      <Slider name="headingDegrees" label="Heading" unit="°" min={0} max={359} />
      <Slider name="pitchDegrees" label="Pitch" unit="°" min={-85} max={85} />
      <Slider name="compassAccuracy" label="Calibration" unit="/3" min={0} max={3} />
      <Select
        label="Rotation"
        valuesByName={ROTATIONS}
        value={deviceRotation}
        onChange={(value) => setState({ deviceRotation: value })}
      />

      <h2>Permissions</h2>
      {PERMISSIONS.map(({ name, label }) => (
        <Select
          key={name}
          label={label}
          valuesByName={PERMISSION_STATUSES}
          value={permissions[name]}
          onChange={(status) => setState({ permissions: { ...permissions, [name]: status } })}
        />
      ))}

      <h2>Phone</h2>
      <Checkbox name="isAirplaneMode" label="Airplane mode" />
      <Checkbox name="isDiskFull" label="Storage full" />
      <Checkbox name="hasCamera" label="Camera works" />
      <Checkbox name="hasCompass" label="Has a compass" />
      <Checkbox name="isScreenReaderEnabled" label="Screen reader" />
      <Select
        label="Lucky moment"
        valuesByName={LUCK_SETTINGS}
        value={isLucky}
        onChange={(value) => setState({ isLucky: value })}
      />

      <h2>Last sent to another app</h2>
      <p>{outgoingUris.at(-1)?.slice(0, MAX_URI_LENGTH) ?? 'Nothing yet'}</p>

      <h2>Gallery</h2>
      {galleryImages.length === 0 && <p>Empty</p>}
      {galleryImages.map((uri, imageIndex) => (
        <a key={imageIndex} href={uri} download="kumoji.jpg">
          <img src={uri} alt={`Saved photo ${imageIndex + 1}`} />
        </a>
      ))}
    </aside>
  );
}
