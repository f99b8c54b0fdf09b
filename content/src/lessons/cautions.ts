/** Added to each lesson that recommends an exfoliating acid, since generated routines withhold those. */
export const ACID_CAUTION =
  'If you are under 18 or have sensitive skin, your routine leaves out exfoliating acids: ask a pharmacist or doctor before you add one.';
