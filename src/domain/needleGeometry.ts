/** The needle diagram in SVG user units. The app and the shared web page draw the same geometry. */
export const NEEDLE_VIEW_BOX = { width: 60, height: 150 };
export const NEEDLE_LABEL_FONT_SIZE = 13;
export const NEEDLE_TAPER_PATH = 'M13 78a2 2 0 0 1 2-2h12a2 2 0 0 1 2 2v16l-6 54a2 2 0 0 1-4 0l-6-54z';
export const CLIP_POSITIONS = [1, 2, 3, 4, 5];

const GROOVE_PITCH = 15;
const FIRST_GROOVE_Y = 13;

export interface NeedleRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
}

function getGrooveY(clip: number): number {
  return FIRST_GROOVE_Y + (clip - 1) * GROOVE_PITCH;
}

/** The stem above and below the clip, the land above each groove, and the clip in groove `clip`. */
export function listNeedleRectangles(clip: number): NeedleRectangle[] {
  const clipY = getGrooveY(clip);
  const lands = CLIP_POSITIONS.map((position) => {
    const topInset = position === clip + 1 ? 2 : 0;
    const bottomInset = position === clip ? 2 : 0;
    return { x: 13, y: getGrooveY(position) - 12 + topInset, width: 16, height: 9 - topInset - bottomInset, rx: 2 };
  });
  return [
    { x: 16.5, y: 2, width: 9, height: clipY - 7, rx: 0 },
    { x: 16.5, y: clipY + 5, width: 9, height: 75 - clipY, rx: 0 },
    ...lands,
    { x: 0, y: clipY - 3.5, width: 42, height: 7, rx: 3.5 },
  ];
}

/** The number beside each groove. All but the one of groove `clip` are dimmed. */
export function listNeedleLabels(clip: number): { position: number; x: number; y: number; opacity: number }[] {
  return CLIP_POSITIONS.map((position) => ({
    position,
    x: 52,
    y: getGrooveY(position) + 4.5,
    opacity: position === clip ? 1 : 0.65,
  }));
}
