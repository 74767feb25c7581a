import type { UnitTheme } from '@/domain/catalog';
import type { CoursePath, PathUnit, Step } from '@/domain/curriculum';

/** Where a lesson stands across the screen, in percent. The trail zigzags between two lanes. */
export const laneOf = (stepNumber: number): number => (stepNumber % 2 === 1 ? 65 : 35);

export type TrailRow =
  | { kind: 'unit'; key: string; unit: PathUnit; themeBefore: UnitTheme; stepsBefore: number }
  | { kind: 'lesson'; key: string; step: Step; theme: UnitTheme };

/** A course as one flat list. The header above it is sky. */
export const trailRowsOf = ({ units }: CoursePath): TrailRow[] =>
  units.flatMap((unit, index): TrailRow[] => [
    {
      kind: 'unit',
      key: `unit/${unit.id}`,
      unit,
      themeBefore: units[index - 1]?.theme ?? 'sky',
      stepsBefore: units[index - 1]?.steps.at(-1)?.number ?? 0,
    },
    ...unit.steps.map((step): TrailRow => ({
      kind: 'lesson',
      key: step.lesson.id,
      step,
      theme: unit.theme,
    })),
  ]);
