import type { ScanAnswers } from '@tonelle/engine/schemas/scan';
import type { ScanInput } from '../analyzer';

/** Returns a scan in which `photo` is every capture that `otherPhotos` does not name. */
export function createScanInput(
  photo: Uint8Array,
  otherPhotos: Partial<ScanInput['photos']> = {},
  answers: Partial<ScanAnswers> = {},
): ScanInput {
  return {
    photos: {
      face_shape: photo,
      white_balance: photo,
      cheek: photo,
      jaw: photo,
      wrist: photo,
      skin: photo,
      ...otherPhotos,
    },
    answers: {
      hair: 'natural',
      feelAfterCleansing: 'comfortable',
      middayShine: 'none',
      productReactions: 'rarely',
      ...answers,
    },
  };
}
