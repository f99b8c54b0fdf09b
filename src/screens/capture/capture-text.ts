import type { CaptureErrorCode, CaptureKind } from '@tonelle/engine/schemas/vocabulary';

export interface Guidance {
  title: string;
  message: string;
}

interface CaptureInstructions extends Guidance {
  name: string;
  tips: readonly string[];
}

const FACE_TIPS = [
  'Face a window or an even lamp, with no bright light behind you.',
  'Glasses off, hair off your forehead, and no makeup if you can.',
  'Keep your lips closed and your eyes open.',
];
const SAME_LIGHT_TIP = 'Stay in the same light as for the white paper.';

export const CAPTURE_INSTRUCTIONS: Record<CaptureKind, CaptureInstructions> = {
  face_shape: {
    name: 'Face shape',
    title: 'Look straight ahead',
    message: 'Relax your face. A farther shot or the rear camera gives the truest shape.',
    tips: [...FACE_TIPS, 'Hold the phone at eye level, 45 cm away or more, and zoom in to fill the oval.'],
  },
  white_balance: {
    name: 'White paper',
    title: 'Paper under your chin',
    message: 'Hold a plain white sheet flat. It shows us the color of your light.',
    tips: [
      'Any blank white sheet works. Avoid cream or glossy paper.',
      'Hold it flat and facing the camera, with your face in the frame.',
      'Use one kind of light: daylight or a lamp, not both.',
    ],
  },
  cheek: {
    name: 'Cheek',
    title: 'Now your cheek',
    message: 'Turn a little and fill the square with bare skin.',
    tips: [SAME_LIGHT_TIP, 'Move the phone to about 15 cm, without shading your skin.'],
  },
  jaw: {
    name: 'Jaw',
    title: 'Along your jaw',
    message: 'Lift your chin a little, and fill the square with the side of your jaw.',
    tips: [SAME_LIGHT_TIP, 'With a beard, use the bare skin just above or below it.'],
  },
  wrist: {
    name: 'Inner wrist',
    title: 'Your inner wrist',
    message: 'It sees little sun, so your undertone shows clearly here.',
    tips: [SAME_LIGHT_TIP, 'Keep watches, sleeves and tattoos out of the square.'],
  },
  skin: {
    name: 'Skin',
    title: 'One for your skin',
    message: 'Fill the oval and hold very still, so that the fine detail stays sharp.',
    tips: FACE_TIPS,
  },
  daily_check: {
    name: 'Skin check',
    title: 'Same spot, same light',
    message: 'Fill the oval, relax your face and hold still.',
    tips: [
      'Take it in the same place and at about the same time each day.',
      'Use clean, dry skin, before you apply anything.',
      ...FACE_TIPS.slice(1),
    ],
  },
};

const ERROR_GUIDANCE: Record<CaptureErrorCode, Guidance> = {
  unreadable_image: { title: 'We can’t open that photo', message: 'Take a new one, or choose another.' },
  image_too_large: {
    title: 'That photo is too large',
    message: 'Take a new one, or choose a smaller photo.',
  },
  low_light: { title: 'It’s too dark', message: 'Face a window or turn on a lamp, then try again.' },
  overexposed: { title: 'It’s too bright', message: 'Step out of direct light, then try again.' },
  no_face: { title: 'We can’t see your face', message: 'Bring your whole face into the oval.' },
  multiple_faces: { title: 'Just you, please', message: 'We see more than one face in this photo.' },
  face_too_small: {
    title: 'Come a little closer',
    message: 'Move in or zoom until your face fills the oval.',
  },
  blurred: { title: 'That came out blurry', message: 'Wipe the lens, hold still and try again.' },
  not_frontal: { title: 'Face the camera', message: 'Hold the phone at eye level and look straight at it.' },
  not_neutral: { title: 'Relax your face', message: 'Lips closed, eyes open, and save the smile for after.' },
  grayscale_image: { title: 'We need color', message: 'Turn off any filter, or choose a color photo.' },
  low_confidence: {
    title: 'We couldn’t get a clear reading',
    message:
      'The light may have changed between photos. Retake them in one spot, with daylight or a lamp but not both.',
  },
  analysis_error: {
    title: 'We couldn’t finish',
    message: 'Something went wrong on our side, not with your photos. Please try again.',
  },
};

const NO_SKIN_GUIDANCE = {
  no_face: { title: 'We can’t see skin', message: 'Fill the square with bare skin, in color.' },
};

const KIND_ERROR_GUIDANCE: Partial<Record<CaptureKind, Partial<Record<CaptureErrorCode, Guidance>>>> = {
  white_balance: {
    no_face: { title: 'We can’t see the paper', message: 'Hold a plain white sheet flat, inside the frame.' },
    overexposed: { title: 'The paper is glaring', message: 'Tilt it a little away from the light.' },
  },
  cheek: NO_SKIN_GUIDANCE,
  jaw: NO_SKIN_GUIDANCE,
  wrist: NO_SKIN_GUIDANCE,
};

export function getErrorGuidance(kind: CaptureKind, errorCode: CaptureErrorCode): Guidance {
  return KIND_ERROR_GUIDANCE[kind]?.[errorCode] ?? ERROR_GUIDANCE[errorCode];
}
