import { z } from 'zod/v3';

import { readNumber, tidyText } from './typing';

export const COURSE_SLUGS = ['dari', 'math', 'quran'] as const;
export const CATALOG_COLLECTIONS = [
  'courses',
  'units',
  'lessons',
  'resources',
  'games',
  'gameItems',
] as const;
/** The server stamps this document's `revision` on every catalog write. */
export const CATALOG_REVISION_PATH = 'catalog/revision';
export const MAX_ID_LENGTH = 200;
const DEFAULT_PASS_SCORE = 60;

// Editors type into a console, so these accept "3" for 3, 3 for "3", and stray spaces or capitals.
const readText = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? tidyText(String(value)) : value;
const text = z.preprocess(readText, z.string().min(1));
const number = (bounds: z.ZodNumber) => z.preprocess(readNumber, bounds.finite());
const choice = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  text.transform(value => value.toLowerCase()).pipe(z.enum(values));
const optional = <Schema extends z.ZodTypeAny>(schema: Schema) =>
  z.preprocess(value => ((readText(value) ?? '') === '' ? null : value), schema.nullable());

const id = z.string().min(1).max(MAX_ID_LENGTH);
const order = number(z.number());
const size = number(z.number().nonnegative());
const titles = z.object({ fa: text, ps: text, en: text });

export const courseSchema = z.object({
  id,
  slug: choice(COURSE_SLUGS),
  titles,
  houseImageUrl: optional(text),
  order,
  published: z.boolean(),
});

export const unitSchema = z.object({
  id,
  courseId: text,
  order,
  theme: optional(choice(['sky', 'night'])),
  titles,
});

/** For the app, where a mistyped theme must not take a unit's lessons off the path. */
export const forgivingUnitSchema = unitSchema.extend({ theme: unitSchema.shape.theme.catch(null) });

export const lessonSchema = z.object({
  id,
  unitId: text,
  order,
  titles,
  videoPath: text,
  videoBytes: size,
  durationSec: size,
  published: z.boolean(),
});

export const resourceSchema = z.object({
  id,
  lessonId: text,
  kind: choice(['pdf', 'image', 'audio']),
  titles,
  path: text,
  bytes: size,
});

export const gameSchema = z.object({
  id,
  lessonId: text,
  kind: choice(['match_image', 'listen_choose']),
  order,
  passScore: optional(number(z.number().min(0).max(100))).transform(
    score => score ?? DEFAULT_PASS_SCORE
  ),
});

const optionSchema = z.object({ id: text, imagePath: optional(text), text: optional(text) });

export const gameItemSchema = z.object({
  id,
  gameId: text,
  promptText: text,
  promptAudioPath: optional(text),
  options: z.array(optionSchema).min(2),
  correctOptionId: text,
});

/** The part of the catalog that is kept on the device. */
export const outlineSchema = z.object({
  courses: z.array(courseSchema),
  units: z.array(unitSchema),
  lessons: z.array(lessonSchema),
});

export type CatalogCollection = (typeof CATALOG_COLLECTIONS)[number];
export type CourseSlug = (typeof COURSE_SLUGS)[number];
export type Course = z.infer<typeof courseSchema>;
export type Unit = z.infer<typeof unitSchema>;
export type UnitTheme = NonNullable<Unit['theme']>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Resource = z.infer<typeof resourceSchema>;
export type Game = z.infer<typeof gameSchema>;
export type GameOption = z.infer<typeof optionSchema>;
export type GameItem = z.infer<typeof gameItemSchema>;
export type Outline = z.infer<typeof outlineSchema>;

/** Skips each invalid document, so that an editor's slip never hides its neighbours. */
export const keepValid = <Document>(
  schema: z.ZodType<Document, z.ZodTypeDef, unknown>,
  documents: readonly unknown[]
): Document[] =>
  documents.flatMap(document => {
    const parsed = schema.safeParse(document);
    return parsed.success ? [parsed.data] : [];
  });

/** Not `localeCompare`: every device and the server must agree on the order. */
export const byId = (a: { id: string }, b: { id: string }): number =>
  Number(a.id > b.id) - Number(a.id < b.id);

type Ordered = { id: string; order: number };

export const byOrder = (a: Ordered, b: Ordered): number => a.order - b.order || byId(a, b);
