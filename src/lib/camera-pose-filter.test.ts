import fc from 'fast-check';

import { createCameraPoseFilter } from '@/lib/camera-pose-filter';
import { getSignedAngleDegrees, normalizeDegrees } from '@/lib/geo';

const SAMPLE_RATE_HZ = 30;
const NOISE_SEEDS = [1, 2, 3, 4, 5];

function createConstantTrace(headingDegrees: number, durationSeconds: number) {
  return new Array<number>(durationSeconds * SAMPLE_RATE_HZ).fill(headingDegrees);
}

/** Adds uniform noise of ±3°. */
function addNoise(headings: number[], seed: number) {
  const millidegrees = fc.sample(fc.noBias(fc.integer({ min: -3000, max: 3000 })), { seed, numRuns: headings.length });
  return headings.map((heading, index) => normalizeDegrees(heading + (millidegrees[index] ?? 0) / 1000));
}

/** Returns the displayed heading after each sample. A discarded sample leaves it unchanged. */
function filterHeadings(headings: number[]) {
  const filterSample = createCameraPoseFilter();
  let displayedDegrees = NaN;
  return headings.map((headingDegrees, index) => {
    const pose = filterSample({ headingDegrees, pitchDegrees: 0, timestampSeconds: index / SAMPLE_RATE_HZ });
    displayedDegrees = pose?.headingDegrees ?? displayedDegrees;
    return displayedDegrees;
  });
}

function getErrors(headings: number[], expectedDegrees: number) {
  return headings.map((heading) => Math.abs(getSignedAngleDegrees(expectedDegrees, heading)));
}

describe('createCameraPoseFilter', () => {
  it('stays within 2° of north for the samples 358, 2, 358, 2', () => {
    const headings = filterHeadings([358, 2, 358, 2]);

    expect(Math.max(...getErrors(headings, 0))).toBeLessThanOrEqual(2);
  });

  it.each(NOISE_SEEDS)('cuts the RMS jitter of a stationary phone at least fivefold (seed %i)', (seed) => {
    const samples = addNoise(createConstantTrace(0, 60), seed);

    const headings = filterHeadings(samples);

    expect(Math.hypot(...getErrors(samples, 0)) / Math.hypot(...getErrors(headings, 0))).toBeGreaterThanOrEqual(5);
  });

  it('stays within 2° from 300 ms after a 90° turn across north in at least 99% of 1,000 traces', () => {
    const samplesBeforeTurn = createConstantTrace(315, 1);
    const trace = [...samplesBeforeTurn, ...createConstantTrace(45, 2)];
    const settledIndex = samplesBeforeTurn.length - 1 + 0.3 * SAMPLE_RATE_HZ;

    const maxErrors = Array.from({ length: 1000 }, (_, seed) => {
      const settledHeadings = filterHeadings(addNoise(trace, seed)).slice(settledIndex);
      return Math.max(...getErrors(settledHeadings, 45));
    });

    expect(maxErrors.filter((errorDegrees) => errorDegrees <= 2).length).toBeGreaterThanOrEqual(990);
  });

  it.each([
    { kind: 'NaN', sample: NaN },
    { kind: 'an outlier', sample: 250 },
  ])('discards $kind', ({ sample }) => {
    expect(filterHeadings([90, 90, sample, 90, 90])).toEqual([90, 90, 90, 90, 90]);
  });

  it('keeps a pitch below the horizon negative', () => {
    const filterSample = createCameraPoseFilter();
    filterSample({ headingDegrees: 0, pitchDegrees: 10, timestampSeconds: 0 });

    const pose = filterSample({ headingDegrees: 0, pitchDegrees: -30, timestampSeconds: 1 });

    expect(pose?.pitchDegrees).toBeCloseTo(-30);
  });
});
