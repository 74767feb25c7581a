import { Image, type ImageRef } from 'expo-image';

import { findDownload } from '@/store/downloadsStore';
import { withDeadline } from '@/utils/deadline';

import { listSources, localNameOf } from './sources';
import { openClip, type Clip } from '../audio/clip';

import type { Services } from '../services';
import type { Game, GameItem, Lesson } from '@/domain/catalog';

/** An editor's photograph must not exhaust a cheap phone's memory. */
const PICTURE_BOUNDS = { maxWidth: 512, maxHeight: 512 };

export interface ItemMedia {
  /** The caller releases it. */
  prompt: Clip | null;
  picturesByOptionId: ReadonlyMap<string, ImageRef | null>;
}

const loadClip = async (uri: string) => {
  const clip = openClip(uri);
  if (await clip.isPlayable) return clip;
  clip.release();
  throw new Error('The sound did not load');
};

const loadPicture = (uri: string) => withDeadline(Image.loadAsync({ uri }, PICTURE_BOUNDS));

const isOnHost = ({ media }: Services, path: string) =>
  media.head(path).then(
    () => true,
    () => false
  );

/**
 * Loads an item's sound and pictures into memory, so that it shows whole and at once.
 * Rejects with `MissingMediaError` if the host says that one of them does not exist.
 */
export const loadItemMedia = async (
  services: Services,
  { id: lessonId, videoPath }: Lesson,
  game: Game,
  item: GameItem
): Promise<ItemMedia> => {
  const download = findDownload({ kind: 'lesson', id: lessonId });

  const loadFile = async <Media>(path: string | null, load: (uri: string) => Promise<Media>) => {
    if (path === null) return null;
    for (const uri of await listSources(services, path, localNameOf(download, path))) {
      const media = await load(uri).catch(() => null);
      if (media) return media;
    }
    // A host that has lost the lesson's video too is broken, and its 404s prove nothing.
    if (await isOnHost(services, videoPath)) await services.media.head(path);
    throw new Error(`${path} did not load`);
  };

  const options = game.kind === 'match_image' ? item.options : [];
  const loadingPrompt = loadFile(item.promptAudioPath, loadClip);
  try {
    const [prompt, ...pictures] = await Promise.all([
      loadingPrompt,
      ...options.map(
        async ({ id, imagePath }) => [id, await loadFile(imagePath, loadPicture)] as const
      ),
    ]);
    return { prompt, picturesByOptionId: new Map(pictures) };
  } catch (error) {
    loadingPrompt.then(prompt => prompt?.release()).catch(() => undefined);
    throw error;
  }
};
