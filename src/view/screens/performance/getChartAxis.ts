const MAX_SECTION_COUNT = 4;
const MIN_STEP_CENTS = 100;
const STEP_MULTIPLIERS = [1, 2, 5];
const OUTLIER_RATIO = 8;
const OUTLIER_HEADROOM = 1.5;

export interface ChartAxis {
  stepCents: number;
  sectionCount: number;
}

/** Returns the smallest axis that holds `maxCents` in steps of 1, 2 or 5 times a power of ten. */
export function getChartAxis(maxCents: number): ChartAxis {
  const minStepCents = Math.max(maxCents / MAX_SECTION_COUNT, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const multiplier = STEP_MULTIPLIERS.find(value => value * magnitude >= minStepCents) ?? 10;
  const stepCents = multiplier * magnitude;

  return { stepCents, sectionCount: Math.max(1, Math.ceil(maxCents / stepCents)) };
}

/** Leaves out a value that would flatten all the others. Its bar is drawn cut, with its amount. */
export function getSeriesAxis(valuesCents: number[]): ChartAxis {
  const [highest = 0, secondHighest = 0] = [...valuesCents].sort((first, second) => second - first);
  const isOutlier = secondHighest > 0 && highest > OUTLIER_RATIO * secondHighest;
  return getChartAxis(isOutlier ? OUTLIER_HEADROOM * secondHighest : highest);
}
