import { z } from 'zod/v3';

import { lessonSchema, resourceSchema, type Lesson, type Resource } from './catalog';
import { lessonContentSchema } from './lessonContent';

const subjectSchema = z.object({
  kind: z.enum(['lesson', 'pdf', 'image', 'audio']),
  /** The lesson's or the resource's. */
  id: lessonSchema.shape.id,
  /** Kept here, so that a download outlives its lesson. */
  titles: lessonSchema.shape.titles,
  /** The main file and its size, as the catalog gave them. */
  path: resourceSchema.shape.path,
  bytes: resourceSchema.shape.bytes,
});

const fileSchema = z.object({
  path: z.string(),
  /** Relative to the app's folder, which the system may move. */
  localUri: z.string().regex(/^\w+(\.\w+)?$/),
  bytes: z.number(),
});

export const downloadSchema = z.object({
  subject: subjectSchema,
  status: z.enum(['queued', 'downloading', 'done', 'failed']),
  progress: z.number(),
  files: z.array(fileSchema),
  /** A lesson's games and resources, with the catalog revision that they came from. */
  content: lessonContentSchema.extend({ revision: z.string().nullable() }).nullable(),
  downloadedAt: z.number().nullable(),
});

/** A lesson or a resource, as far as playing and downloading it are concerned. */
export type MediaSubject = z.infer<typeof subjectSchema>;
export type LocalFile = z.infer<typeof fileSchema>;
export type Download = z.infer<typeof downloadSchema>;

export const lessonSubject = ({ id, titles, videoPath, videoBytes }: Lesson): MediaSubject => ({
  kind: 'lesson',
  id,
  titles,
  path: videoPath,
  bytes: videoBytes,
});

export const resourceSubject = ({ kind, id, titles, path, bytes }: Resource): MediaSubject => ({
  kind,
  id,
  titles,
  path,
  bytes,
});

export type SubjectRef = Pick<MediaSubject, 'kind' | 'id'>;

export const downloadKey = ({ kind, id }: SubjectRef): string =>
  `${kind === 'lesson' ? 'lesson' : 'resource'}/${id}`;

/** A download that has no files on the device. */
export const emptyDownload = (subject: MediaSubject, status: Download['status']): Download => ({
  subject,
  status,
  progress: 0,
  files: [],
  content: null,
  downloadedAt: null,
});

/** A file that two lessons share counts once. */
export const totalBytes = (files: readonly LocalFile[]): number =>
  [...new Map(files.map(file => [file.localUri, file.bytes])).values()].reduce(
    (sum, bytes) => sum + bytes,
    0
  );

export const isSpaceTight = (freeBytes: number, neededBytes: number): boolean =>
  freeBytes < 2 * neededBytes;

/** Whether an editor has replaced the file since, and not merely corrected its stated size. */
export const isOutdated = ({ subject, files }: Download, { path, bytes }: MediaSubject): boolean =>
  ![subject, ...files].some(known => known.path === path && known.bytes === bytes);
