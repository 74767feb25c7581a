const STAR_THRESHOLDS = [60, 80, 95];

export const MAX_STARS = STAR_THRESHOLDS.length;

export const gameScore = (correct: number, items: number): number =>
  Math.round((100 * correct) / items);

export const starsFor = (score: number): number =>
  STAR_THRESHOLDS.filter(threshold => score >= threshold).length;
