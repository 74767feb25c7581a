import path from 'node:path';

import type { Picture, ResourcePlan, Term } from './plan';

/** Every path in the sample catalog is relative to this folder. */
export const SAMPLE_MEDIA_DIR = path.join(__dirname, 'media');

const RESOURCE_EXTENSIONS = { pdf: 'pdf', image: 'webp', audio: 'mp3' };

export const videoPath = (lessonId: string): string => `videos/${lessonId}.mp4`;

export const soundPath = (term: Term): string => `sounds/${term.name}.mp3`;

export const picturePath = ({ emoji, count }: Picture): string =>
  `pictures/${count === undefined ? emoji : `${emoji}-${count}`}.webp`;

export const resourcePath = (lessonId: string, { name, kind }: ResourcePlan): string =>
  `resources/${lessonId}-${name}.${RESOURCE_EXTENSIONS[kind]}`;
