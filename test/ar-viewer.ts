import { screen } from '@testing-library/react-native';

import type { CameraPose } from '@/lib/camera-pose';
import { SAMPLE_INTERVAL_MS } from '@/lib/camera-pose-filter';

import { createSpotAt } from './ar-fixtures';
import { createFakeApi } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFrame } from './fixtures';
import { advanceTime, renderApp } from './render-app';

const SETTLING_SAMPLE_COUNT = 15;

/** The fake phone starts facing north. */
const AR_SPOTS = [
  createSpotAt('Shrine', 2, 300),
  createSpotAt('Soba shop', 355, 1900, { genre: 'food' }),
  createSpotAt('Park', 8, 2100),
  createSpotAt('Lighthouse', 0, 19_000),
  createSpotAt('Island', 4, 21_000),
  createSpotAt('Museum', 90, 500),
  createSpotAt('Onsen', 280, 700),
];

/** Returns a phone on which all of the viewer's permissions are granted. */
export function createArDevice() {
  const device = createFakeDevice();
  for (const capability of [device.camera, device.location, device.motion]) capability.setPermission('granted');
  return device;
}

/** Lets React render after each sensor sample, as it does on a phone. */
export async function advanceSamples(sampleCount: number) {
  for (let index = 0; index < sampleCount; index += 1) await advanceTime(SAMPLE_INTERVAL_MS);
}

export async function renderArViewer({ device = createArDevice(), spots = AR_SPOTS } = {}) {
  const onRender = jest.fn();
  const app = await renderApp({
    device,
    api: createFakeApi({ spots, frames: [createFrame()] }),
    initialUrl: '/ar',
    onRender,
  });
  await advanceSamples(2);
  return { ...app, onRender };
}

export async function turnCamera(device: FakeDevice, pose: Partial<CameraPose>) {
  device.motion.setPose(pose);
  await advanceSamples(SETTLING_SAMPLE_COUNT);
}

function getIdsByTestIdPrefix(prefix: string) {
  return screen
    .queryAllByTestId(new RegExp(`^${prefix}`))
    .map(({ props }) => String(props.testID).slice(prefix.length));
}

export const getLabelIds = () => getIdsByTestIdPrefix('ar-label-');
export const getRowIds = () => getIdsByTestIdPrefix('ar-row-');
