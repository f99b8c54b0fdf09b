import type { LookZone } from '../schemas/look-template';
import { CHART_VIEW_BOXES } from './face-chart';
import { isEyeZone } from './makeup/layer';
import type { ViewBox } from './scene';

const HEAD_AND_NECK: ViewBox = { x: -120, y: -156, width: 240, height: 366 };
const EYE_CLOSE_UP: ViewBox = { x: -98, y: -54, width: 196, height: 200 };

/** Grows `viewBox` around its center until its width divided by its height is `aspectRatio`. */
function growViewBox(viewBox: ViewBox, aspectRatio: number): ViewBox {
  const width = Math.max(viewBox.width, viewBox.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: viewBox.x - (width - viewBox.width) / 2,
    y: viewBox.y - (height - viewBox.height) / 2,
    width,
    height,
  };
}

/** Returns a close-up for a zone of the eye, and otherwise the whole head with room for a control below the chin. */
export function getZoneViewBox(zone: LookZone | undefined, aspectRatio: number): ViewBox {
  return growViewBox(zone !== undefined && isEyeZone(zone) ? EYE_CLOSE_UP : HEAD_AND_NECK, aspectRatio);
}

export function getBustViewBox(aspectRatio: number): ViewBox {
  return growViewBox(CHART_VIEW_BOXES.bust, aspectRatio);
}
