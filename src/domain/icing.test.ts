import { classifyIcing } from './icing';

it.each([
  [10, 90, 'serious', 'serious'],
  [30, 80, 'serious', 'serious'],
  [-10, 80, 'serious', 'serious'],
  [25, 60, 'moderate', 'serious'],
  [26, 79, 'light', 'moderate'],
  [-11, 90, 'light', 'moderate'],
  [20, 49, 'none', 'light'],
  [38, 25, 'none', 'light'],
  [39, 90, 'none', 'none'],
  [10, 24, 'none', 'none'],
])(
  'classifies %d °C at %d %% as %s at full throttle and %s at idle and on the grid',
  (tempC, rhPct, fullThrottle, idle) => {
    expect(classifyIcing(tempC, rhPct)).toEqual({ fullThrottle, idle, grid: idle });
  },
);
