import { isMinor } from '../members/age-rules';
import { PICK_CATEGORIES, type Picks } from '../schemas/picks';
import type { AgeBand } from '../schemas/vocabulary';

export function filterPicksForAge(picks: Picks, ageBand: AgeBand): Picks {
  if (!isMinor(ageBand)) return picks;
  const filteredPicks = { ...picks };
  for (const category of PICK_CATEGORIES) {
    filteredPicks[category] = picks[category].filter(({ product }) => product.isAntiAging === false);
  }
  return filteredPicks;
}
