import { findPressureWarning } from './pressureRules';

it.each([
  [858, 'sea', 1400, 'station'],
  [1013, 'station', 1400, 'sea'],
  [980, 'sea', 300, 'station'],
  [955, 'sea', 0, null],
  [1065, 'sea', 0, null],
])('questions %d hPa as %s at %d m and suggests the kind %s', (pressureHpa, pressureKind, altitudeM, suggestedKind) => {
  expect(findPressureWarning({ pressureHpa, pressureKind, altitudeM })).toMatchObject({ suggestedKind });
});

it.each([
  [858, 'station', 1400],
  [1013, 'sea', 1400],
  [960, 'sea', 0],
  [1000, 'sea', 100],
])('accepts %d hPa as %s at %d m', (pressureHpa, pressureKind, altitudeM) => {
  expect(findPressureWarning({ pressureHpa, pressureKind, altitudeM })).toBeNull();
});
