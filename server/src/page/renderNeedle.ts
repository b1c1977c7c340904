import { html, type Html } from './html';
import {
  CLIP_POSITIONS,
  listNeedleLabels,
  listNeedleRectangles,
  NEEDLE_LABEL_FONT_SIZE,
  NEEDLE_TAPER_PATH,
  NEEDLE_VIEW_BOX,
} from '../../../src/domain/needleGeometry';

function createNeedleSvg(clip: number): Html {
  const rectangles = listNeedleRectangles(clip).map(
    ({ x, y, width, height, rx }) => html`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" />`,
  );
  const labels = listNeedleLabels(clip).map(
    ({ position, x, y, opacity }) => html`<text x="${x}" y="${y}" opacity="${opacity}">${position}</text>`,
  );
  return html`<svg
    class="needle"
    role="img"
    aria-label="Clip in groove ${clip} of 5, counted from the top"
    viewBox="0 0 ${NEEDLE_VIEW_BOX.width} ${NEEDLE_VIEW_BOX.height}"
    font-size="${NEEDLE_LABEL_FONT_SIZE}"
  >
    ${rectangles}
    <path d="${NEEDLE_TAPER_PATH}" />
    ${labels}
  </svg>`;
}

const NEEDLES_BY_CLIP = new Map(CLIP_POSITIONS.map((clip) => [clip, createNeedleSvg(clip)]));

export function renderNeedle(clip: number): Html | null {
  return NEEDLES_BY_CLIP.get(clip) ?? null;
}
