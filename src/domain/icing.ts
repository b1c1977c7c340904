/** In ascending order of severity. */
export const RISKS = ['none', 'light', 'moderate', 'serious'] as const;
export type Risk = (typeof RISKS)[number];

export interface Icing {
  fullThrottle: Risk;
  idle: Risk;
  grid: Risk;
}

export const RISK_LABELS: Record<Risk, string> = {
  none: 'None',
  light: 'Light',
  moderate: 'Moderate',
  serious: 'Serious',
};

const NEXT_RISK: Record<Risk, Risk> = { none: 'light', light: 'moderate', moderate: 'serious', serious: 'serious' };

function classifyCruiseRisk(tempC: number, rhPct: number): Risk {
  if (tempC >= -10 && tempC <= 30 && rhPct >= 80) return 'serious';
  if (tempC >= -10 && tempC <= 25 && rhPct >= 60) return 'moderate';
  if (tempC <= 30 && rhPct >= 50) return 'light';
  return 'none';
}

/** Zones of the civil-aviation icing chart. Idle and grid use its glide-power band, one step above cruise. */
export function classifyIcing(tempC: number, rhPct: number): Icing {
  const isOutsideChart = tempC > 38 || rhPct < 25;
  if (isOutsideChart) return { fullThrottle: 'none', idle: 'none', grid: 'none' };

  const fullThrottle = classifyCruiseRisk(tempC, rhPct);
  return { fullThrottle, idle: NEXT_RISK[fullThrottle], grid: NEXT_RISK[fullThrottle] };
}

export function describeFullThrottleRisk({ fullThrottle }: Icing): string | null {
  return fullThrottle === 'none' ? null : `${RISK_LABELS[fullThrottle]} icing risk at full throttle`;
}
