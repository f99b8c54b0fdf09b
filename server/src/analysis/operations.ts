import type { CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import type { CheckAnalysis, CheckInput, PreparedCapture, ScanAnalysis, ScanInput } from './analyzer';
import { readPhoto, type PhotoReading } from './face-photo';
import { transcodePhoto } from './image/codec';
import type { Models } from './models/models';
import { CLOSE_UP_KINDS, type CloseUp } from './scan/close-ups';
import { measureScan } from './scan/measure-scan';
import { scoreFace } from './skin/score-face';

/** Checks the copy that will be stored, so that analysis never refuses a photo that the upload accepted. */
export async function prepareCapture(
  models: Models,
  kind: CaptureKind,
  bytes: Uint8Array,
): Promise<PreparedCapture> {
  const conversion = await transcodePhoto(bytes);
  if (conversion.errorCode) return { errorCode: conversion.errorCode };
  const jpeg = conversion.output;
  const { errorCode } = await readPhoto(models, kind, jpeg);
  return errorCode ? { errorCode } : { errorCode, jpeg };
}

/** Reports the first refused photo in capture order. */
export async function analyzeScan(models: Models, { photos, answers }: ScanInput): Promise<ScanAnalysis> {
  const shape = await readPhoto(models, 'face_shape', photos.face_shape);
  if (shape.errorCode || !shape.face) return { errorCode: shape.errorCode ?? 'no_face' };

  const whiteBalance = await readPhoto(models, 'white_balance', photos.white_balance);
  if (whiteBalance.errorCode) return { errorCode: whiteBalance.errorCode };

  const closeUps: CloseUp[] = [];
  for (const kind of CLOSE_UP_KINDS) {
    const closeUp = await readPhoto(models, kind, photos[kind]);
    if (closeUp.errorCode) return { errorCode: closeUp.errorCode };
    closeUps.push({ kind, image: closeUp.image });
  }

  const skin = await readPhoto(models, 'skin', photos.skin);
  if (skin.errorCode || !skin.face) return { errorCode: skin.errorCode ?? 'no_face' };

  const captures = { shapeFace: shape.face, skinFace: skin.face, whiteBalance, closeUps, answers };
  const { confidence, result } = await measureScan(models, captures);
  return { errorCode: null, confidence, result };
}

/** Scores the face of `reading`, refused or not. A failed light or blur check becomes the check's quality. */
export function scoreReading(
  { errorCode, face }: PhotoReading,
  baseline: CheckInput['baseline'],
): CheckAnalysis {
  if (!face) return { errorCode: errorCode ?? 'no_face' };
  const check = scoreFace(face, baseline);
  return errorCode === 'low_light' || errorCode === 'blurred'
    ? { ...check, quality: errorCode, mismatch: null }
    : check;
}

export async function scoreCheck(models: Models, { photo, baseline }: CheckInput): Promise<CheckAnalysis> {
  const reading = await readPhoto(models, 'daily_check', photo);
  const { errorCode } = reading;
  if (errorCode && errorCode !== 'low_light' && errorCode !== 'blurred') return { errorCode };
  return scoreReading(reading, baseline);
}
