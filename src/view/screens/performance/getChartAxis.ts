const MAX_SECTION_COUNT = 4;
const MIN_STEP_CENTS = 100;
const STEP_MULTIPLIERS = [1, 2, 5];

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
