export const GUIDE_TOPICS = [
  {
    title: 'Two kinds of pressure',
    text: 'Weather apps show sea-level pressure, which stays near 1013\u00A0hPa (29.92\u00A0inHg) at any height. A gauge at the track, or your phone’s barometer, shows station pressure, which falls as you climb. Tell Pitjet which one you typed: at 1,400\u00A0m the wrong kind gives a jet 8\u00A0% too small.',
  },
  {
    title: 'Signs of a lean engine',
    text: 'It runs hot, knocks or rattles, fades at the end of the straight, or hangs at high revs off the throttle. The plug is white or pale grey. Come in at once and fit a larger jet: a lean engine seizes.',
  },
  {
    title: 'Signs of a rich engine',
    text: 'It burbles, smokes, picks up slowly or will not reach its usual revs. The plug is black or wet. That costs time, not an engine, so go down one size at a time.',
  },
  {
    title: 'Alerts on a track day',
    text: 'Pitjet plans the day’s alerts from the forecast, so they arrive with the app closed and without coverage. iOS decides whether it may check the weather in the background. Open Pitjet between heats for the newest reading.',
  },
];

export const CLIP_GUIDE =
  'Count the grooves from the blunt top of the needle. Groove 1 holds the needle lowest and is the leanest. Groove 5 lifts it and is the richest.';

export const DATA_CREDITS = [
  {
    title: 'Weather observations',
    subtitle: 'NOAA Aviation Weather Center, adjusted to the track.',
    url: 'https://aviationweather.gov/',
  },
  {
    title: 'Forecast',
    subtitle: 'Based on data from MET Norway (CC BY 4.0), adjusted to the track.',
    url: 'https://api.met.no/',
  },
  {
    title: 'Track positions',
    subtitle: '© OpenStreetMap contributors (ODbL 1.0). Some names are based on LapViz (CC BY 4.0).',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Track altitudes',
    subtitle:
      'Derived from Viewfinder Panoramas, NASA SRTM, Mapzen Terrain Tiles, GeoNames (CC BY 4.0) and OurAirports.',
  },
  { title: 'CC BY 4.0 licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
  {
    title: 'Engines and fuels',
    subtitle:
      'Carburettor parts, starting jets and some fuel figures are unverified. Check the parts against your identification sheet.',
  },
];
