import { mixColors } from '@tonelle/engine/color/color';

export const GOLD_HEX = '#C9A96E';
export const HANDLE_HEX = '#33291F';

/** Returns `path` filled with a horizontal gradient that shades it as a cylinder. `gloss` is 0-1. */
export function drawCylinder(path: string, colorHex: string, gloss = 0.3): string {
  const gradientId = `cylinder-${colorHex.slice(1)}-${Math.round(gloss * 100)}`;
  return `<linearGradient id="${gradientId}">
      <stop stop-color="${mixColors(colorHex, '#20140C', 0.18)}"/>
      <stop offset=".3" stop-color="${mixColors(colorHex, '#FFFFFF', gloss)}"/>
      <stop offset=".58" stop-color="${colorHex}"/>
      <stop offset="1" stop-color="${mixColors(colorHex, '#20140C', 0.3)}"/>
    </linearGradient>
    <path d="${path}" fill="url(#${gradientId})"/>`;
}

/** Returns a shaded barrel, centered on the y axis, from `topY` to `bottomY`. */
export function drawBarrel(radius: number, topY: number, bottomY: number, colorHex: string): string {
  const path = `M${-radius} ${topY}H${radius}V${bottomY}q${-radius} ${radius * 0.6} ${-2 * radius} 0Z`;
  return drawCylinder(path, colorHex, colorHex === GOLD_HEX ? 0.7 : 0.3);
}
