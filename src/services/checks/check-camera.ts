import { z } from 'zod';
import type { MemberCore } from '../member-core';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';

const cameraSettingsSchema = z.object({ facing: z.enum(['front', 'back']), zoom: z.number().min(1) });
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = { facing: 'front', zoom: 1 };

/** The daily check keeps its camera and zoom, because only photos taken alike are comparable. */
export function loadCheckCamera({ storage }: MemberCore): Promise<PersistedValue<CameraSettings>> {
  return loadPersistedValue(storage.values, 'check-camera', cameraSettingsSchema, DEFAULT_CAMERA_SETTINGS);
}
