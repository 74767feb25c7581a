import type { CourseSlug, Game, Resource } from '@/domain/catalog';
import type { Localized } from '@/domain/language';

/** One Noto emoji, or a group of them to count, of which the last may be crossed out. */
export interface Picture {
  emoji: string;
  count?: number;
  crossedOut?: number;
}

/** Something that is taught: a letter, a syllable, a word, a number or a sum. */
export interface Term {
  /** Names its sound file. */
  name: string;
  text: string;
  spoken: string;
  picture?: Picture;
}

export interface Slide {
  /** Large, in the colour of the course. */
  title?: string;
  caption?: string;
  /** The letter to colour where it first stands in the caption. */
  marked?: string;
  /** Stands beside the text. */
  picture?: Picture;
  /** Stand under the title, with a plus between them. */
  groups?: Picture[];
  /** A pause follows each line, for the learner to repeat or answer it. */
  lines: string[];
}

export interface Question {
  prompt: Term;
  /** The learner reads the prompt unaided. */
  silent?: boolean;
  answer: Term;
  wrong: Term[];
}

export interface GamePlan {
  kind: Game['kind'];
  questions: Question[];
}

/** A `pdf` is a sheet to trace the terms on, an `image` charts them, an `audio` reads them out. */
export interface ResourcePlan {
  name: string;
  kind: Resource['kind'];
  titles: Localized;
  terms: Term[];
}

export interface LessonPlan {
  titles: Localized;
  /** The video's exact length: its pauses stretch to fill it. */
  seconds: number;
  slides: Slide[];
  games: GamePlan[];
  resources?: ResourcePlan[];
}

export interface CoursePlan {
  slug: CourseSlug;
  units: { titles: Localized; lessons: LessonPlan[] }[];
}
