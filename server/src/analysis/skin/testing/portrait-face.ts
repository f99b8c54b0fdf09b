import sharp, { type Sharp } from 'sharp';
import { renderPortrait } from '../../../../../dev/portraits/render-portrait';
import { readPhoto, type FacePhoto } from '../../face-photo';
import type { Models } from '../../models/models';

/** Returns the face of a rendered portrait, after `editPhoto` if one is given. */
export async function readPortraitFace(
  models: Models,
  options: Parameters<typeof renderPortrait>[0] = {},
  editPhoto = (photo: Sharp): Sharp => photo,
): Promise<FacePhoto> {
  const { jpeg } = await renderPortrait(options);
  const bytes = await editPhoto(sharp(jpeg)).jpeg({ quality: 95 }).toBuffer();
  const { face, errorCode } = await readPhoto(models, 'daily_check', bytes);
  if (!face) throw new Error(`Expected a face in the portrait, received ${String(errorCode)}`);
  return face;
}
