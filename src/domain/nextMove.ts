import { stepAfter, type CoursePath, type Step } from './curriculum';
import { firstUnpassedGame, type ProgressRecords } from './progress';
import { currentStep } from './unlocking';

/** What the main button of the Results screen does. */
export type NextMove<Game> =
  | { kind: 'tryAgain' | 'nextGame'; game: Game }
  | { kind: 'nextLesson'; step: Step }
  | { kind: 'courseDone' };

interface LessonVisit<Game> {
  lessonId: string;
  games: readonly Game[];
  failedGame?: Game;
  /** Whether the lesson had been completed before this game. */
  isReplay?: boolean;
}

export const nextMoveAfter = <Game extends { id: string }>(
  visit: LessonVisit<Game>,
  path: CoursePath,
  records: ProgressRecords
): NextMove<Game> => {
  if (visit.failedGame) return { kind: 'tryAgain', game: visit.failedGame };

  const game = firstUnpassedGame(records.get(visit.lessonId), visit.games);
  if (game) return { kind: 'nextGame', game };

  // Someone revising goes on in order; anyone else goes to the work that is left.
  const revised = visit.isReplay && path.steps.find(step => step.lesson.id === visit.lessonId);
  const step = (revised && stepAfter(path, revised)) || currentStep(path, records);
  return step ? { kind: 'nextLesson', step } : { kind: 'courseDone' };
};
