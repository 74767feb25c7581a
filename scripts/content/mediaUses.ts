import { gameItemSchema, lessonSchema, resourceSchema } from '@/domain/catalog';

import { keepValidFields } from './validFields';

import type { Fault } from './fault';
import type { StoredCatalog } from './storedCatalog';

/** A field that names a file. */
export interface MediaUse extends Omit<Fault, 'problem'> {
  path: string;
  /** What the same document says of the file's size. */
  stated?: { field: string; bytes?: number };
}

type PossibleUse = Omit<MediaUse, 'path'> & { path?: string | null };

export const listMediaUses = ({ lessons, resources, gameItems }: StoredCatalog): MediaUse[] =>
  [
    ...keepValidFields(lessonSchema, lessons).map<PossibleUse>(({ id, videoPath, videoBytes }) => ({
      collection: 'lessons',
      id,
      field: 'videoPath',
      path: videoPath,
      stated: { field: 'videoBytes', bytes: videoBytes },
    })),
    ...keepValidFields(resourceSchema, resources).map<PossibleUse>(({ id, path, bytes }) => ({
      collection: 'resources',
      id,
      field: 'path',
      path,
      stated: { field: 'bytes', bytes },
    })),
    ...keepValidFields(gameItemSchema, gameItems).flatMap(({ id, promptAudioPath, options = [] }) =>
      [
        { field: 'promptAudioPath', path: promptAudioPath },
        ...options.map(({ imagePath }, at) => ({
          field: `options.${at}.imagePath`,
          path: imagePath,
        })),
      ].map<PossibleUse>(use => ({ collection: 'gameItems', id, ...use }))
    ),
  ].filter((use): use is MediaUse => Boolean(use.path));
