import type { RandomCapability } from '@/device/random';

import { previewControls } from '../preview-controls';

const LUCKY_VALUE = 0;
const UNLUCKY_VALUE = 0.5;

export const previewRandom: RandomCapability = {
  getNumber() {
    const { isLucky } = previewControls.getState();
    if (isLucky === null) {
      return Math.random();
    }
    return isLucky ? LUCKY_VALUE : UNLUCKY_VALUE;
  },
};
