import type { CourseSlug } from '@/domain/catalog';
import type { PlayableGame } from '@/domain/lessonContent';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The games travel with the route, so an editor's change never alters one that is being played. */
interface LessonRun {
  lessonId: string;
  games: PlayableGame[];
}

export interface AttemptSummary {
  game: PlayableGame;
  score: number;
  correct: number;
  missedItemIds: string[];
  /** Whether the lesson had been completed before. */
  isReplay: boolean;
}

export type Routes = {
  Welcome: undefined;
  Guest: undefined;
  SignIn: { intent: 'signUp' | 'login' };
  /** `lessonId` is the lesson that is waiting for a complete profile. */
  Profile: { lessonId: string } | undefined;
  Village: undefined;
  Path: { courseSlug: CourseSlug };
  Lesson: { lessonId: string };
  Game: LessonRun & { game: PlayableGame; practiceItemIds?: string[] };
  /** No attempt when there was no game to play. */
  Results: LessonRun & { courseSlug: CourseSlug; attempt?: AttemptSummary };
  Progress: undefined;
  Downloads: undefined;
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
