import type { EyeShape, FaceShape } from '../schemas/vocabulary';

export interface Advice {
  title: string;
  text: string;
}

export const FACE_SHAPE_ADVICE: Record<
  FaceShape,
  Record<'blush' | 'contour' | 'highlight' | 'brows', Advice>
> = {
  oval: {
    blush: {
      title: 'Sweep up toward the temple',
      text: 'Start on the apple of the cheek and blend up and out. It follows the natural balance of an oval face.',
    },
    contour: {
      title: 'Trace the hollow',
      text: 'Shade just under the cheekbone, from the ear to below the outer eye. An oval face needs no more than that.',
    },
    highlight: {
      title: 'Light the high points',
      text: 'Touch the tops of the cheekbones and the bridge of the nose, where light already lands on an oval face.',
    },
    brows: {
      title: 'Keep a soft angle',
      text: 'Follow your own line to a gentle peak two thirds of the way out. It mirrors the easy curve of an oval face.',
    },
  },
  round: {
    blush: {
      title: 'Lift on a diagonal',
      text: 'Begin just behind the apple and sweep steeply to the temple. The angle adds length to a round face.',
    },
    contour: {
      title: 'Draw long shadows',
      text: 'Shade from the ear toward the corner of the mouth, then the temples. Long lines bring out the bones of a round face.',
    },
    highlight: {
      title: 'Brighten the center line',
      text: 'Light the middle of the forehead, the cheekbones and the chin. It leads the eye up and down a round face.',
    },
    brows: {
      title: 'Raise the arch',
      text: 'Build the peak from above and keep the tail crisp. A higher arch gives a round face a lovely lift.',
    },
  },
  square: {
    blush: {
      title: 'Circle the apples',
      text: 'Smile and blend in small circles on the fullest part of the cheek. Round color plays well against a square jaw.',
    },
    contour: {
      title: 'Soften the four corners',
      text: 'Shade the angles of the jaw and both sides of the forehead. A square face keeps its strength and gains a curve.',
    },
    highlight: {
      title: 'Gather light in the middle',
      text: 'Light the inner cheeks, mid-forehead and chin. It draws attention to the center of a square face.',
    },
    brows: {
      title: 'Curve the arch',
      text: 'Keep the brow full and round off its peak. The curve balances the clean lines of a square jaw.',
    },
  },
  heart: {
    blush: {
      title: 'Sit it a little lower',
      text: 'Place color just under the apple and blend outward. It adds fullness where a heart-shaped face narrows.',
    },
    contour: {
      title: 'Shade the temples',
      text: 'Blend along the sides of the forehead, with a touch under the chin. It evens out the width of a heart-shaped face.',
    },
    highlight: {
      title: 'Widen the lower face',
      text: 'Light the inner cheeks and either side of the chin. It fills out the fine jaw of a heart-shaped face.',
    },
    brows: {
      title: 'Keep it low and rounded',
      text: 'Aim for a smooth, low curve with no sharp peak. It softens the pointed chin of a heart-shaped face.',
    },
  },
  oblong: {
    blush: {
      title: 'Blend straight across',
      text: 'Sweep level from the apple toward the middle of the ear. A horizontal line adds width to an oblong face.',
    },
    contour: {
      title: 'Shade top and bottom',
      text: 'Blend along the hairline and the tip of the chin, and keep cheek shadows level. It visually shortens an oblong face.',
    },
    highlight: {
      title: 'Stay on the cheekbones',
      text: 'Light the outer cheekbones and skip the nose and chin. It carries the eye across an oblong face.',
    },
    brows: {
      title: 'Go long and level',
      text: 'Fill under the arch and carry the tail outward. A straighter brow breaks up the length of an oblong face.',
    },
  },
  diamond: {
    blush: {
      title: 'Keep it on the apples',
      text: 'Blend on the front of the cheek and stop short of the hairline. Diamond cheekbones already have all the width they need.',
    },
    contour: {
      title: 'Ease the widest point',
      text: 'Shade only the outer edge of the cheekbone, in front of the ear. It brings a diamond face into gentle balance.',
    },
    highlight: {
      title: 'Open the forehead and jaw',
      text: 'Sweep light across the forehead and along the jaw. It broadens the narrower parts of a diamond face.',
    },
    brows: {
      title: 'Draw one smooth curve',
      text: 'Round the top of the brow from head to tail. It softens the striking angles of a diamond face.',
    },
  },
  triangle: {
    blush: {
      title: 'Wear it high and wide',
      text: 'Start on top of the cheekbone and blend out to the hairline. It adds width above the jaw of a triangle face.',
    },
    contour: {
      title: 'Follow the jaw',
      text: 'Shade from below the ear along the jawline and blend down. It softens the widest part of a triangle face.',
    },
    highlight: {
      title: 'Broaden the upper face',
      text: 'Light the width of the forehead and the cheekbones. It balances the strong jaw of a triangle face.',
    },
    brows: {
      title: 'Lift and lengthen the tail',
      text: 'Set the arch a little farther out and keep the tail high. It opens up the temples of a triangle face.',
    },
  },
};

export const EYE_SHAPE_ADVICE: Record<
  EyeShape,
  { liner: Advice; shadow: string; crease: string; lashes: string }
> = {
  almond: {
    liner: {
      title: 'Follow the natural line',
      text: 'Thicken gradually toward the outer corner and aim for the tail of the brow. It echoes the taper of almond eyes.',
    },
    shadow: 'Almond eyes show the whole lid, so color can stop right at the crease.',
    crease: 'Follow your socket and deepen its outer third to bring out the almond shape.',
    lashes: 'Fan the lashes evenly, with a little extra at the outer corner of almond eyes.',
  },
  round: {
    liner: {
      title: 'Draw it out, not up',
      text: 'Stay thin over the center and extend the outer third almost level. It lengthens round eyes.',
    },
    shadow: 'Keep color low and blend it outward, which lengthens round eyes.',
    crease: 'Put the depth at the outer corner, not the center, to draw round eyes outward.',
    lashes: 'Comb the lashes toward the temples to give round eyes a longer line.',
  },
  upturned: {
    liner: {
      title: 'Let the lift lead',
      text: 'Keep an even line and finish with a short, low flick. Upturned eyes supply the lift themselves.',
    },
    shadow: 'Blend along your natural tilt. Upturned eyes need no extra lift.',
    crease: 'Wrap a little depth around the outer corner to balance the tilt of upturned eyes.',
    lashes: 'Coat the outer lower lashes too, which balances the lift of upturned eyes.',
  },
  downturned: {
    liner: {
      title: 'Flick up before the corner',
      text: 'Leave the lash line just before it dips and angle steeply upward. It lifts downturned eyes.',
    },
    shadow: 'Blend up toward the tail of the brow and keep the corner clean, to lift downturned eyes.',
    crease: 'Stop the depth just above the outer corner, so downturned eyes look lifted.',
    lashes: 'Curl the outer lashes twice and brush them upward to lift downturned eyes.',
  },
  hooded: {
    liner: {
      title: 'Draw with your eyes open',
      text: 'Look straight ahead, keep the line very fine and run it out below the fold. It stays visible on hooded eyes.',
    },
    shadow: 'Carry color a little above the fold, so it still shows when hooded eyes are open.',
    crease: 'Look straight ahead and shade just above the fold, which sets hooded lids back.',
    lashes: 'Curl well and choose a tubing formula, which won’t print onto hooded lids.',
  },
  monolid: {
    liner: {
      title: 'Build until it shows',
      text: 'Add height a little at a time, opening your eyes to check. A fuller line stays in view on a monolid.',
    },
    shadow: 'Keep color deepest at the lashes and fade it upward. A gradient is beautiful on a monolid.',
    crease: 'No need to draw a crease on a monolid: fade this upward from the outer corner.',
    lashes: 'Curl at the root and use a waterproof formula, which holds the lift under a monolid.',
  },
};
