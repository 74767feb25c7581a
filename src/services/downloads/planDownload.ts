import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import pLimit from 'p-limit';

import { itemMediaPaths, type PlayableGame } from '@/domain/lessonContent';
import { useCatalogStore } from '@/store/catalogStore';

import { MissingMediaError, type MediaStore } from '../media/mediaStore';

import type { Services } from '../services';
import type { Download, LocalFile, MediaSubject } from '@/domain/download';

const SIZE_REQUESTS_AT_ONCE = 4;

/** The host's size counts, not the catalog's. The name is a hash, so no path can leave the folder. */
const describeFile = async (media: MediaStore, path: string): Promise<LocalFile> => {
  const bytes = await media.head(path);
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${bytes}:${path}`);
  const extension = /\.\w{1,5}$/.exec(path)?.[0] ?? '';
  return { path, bytes, localUri: hash.slice(0, 32) + extension };
};

const noneIfMissing = (error: unknown) => {
  if (error instanceof MissingMediaError) return [];
  throw error;
};

/** As in play, an item whose file the host does not have is left out. */
const planGames = async (media: MediaStore, games: PlayableGame[]) => {
  const paths = games.flatMap(game => game.items.flatMap(item => itemMediaPaths(item, game.kind)));
  const found = await pLimit(SIZE_REQUESTS_AT_ONCE).map([...new Set(paths)], path =>
    describeFile(media, path).catch(noneIfMissing)
  );
  const files = found.flat();
  const existing = new Set(files.map(file => file.path));
  const playable = games.map(game => ({
    ...game,
    items: game.items.filter(item =>
      itemMediaPaths(item, game.kind).every(path => existing.has(path))
    ),
  }));
  return {
    files,
    games: playable.filter(game => game.items.length > 0),
    isWhole: paths.every(path => existing.has(path)),
  };
};

/** Every file that a lesson or a resource needs offline. */
export const planDownload = async (
  { connect, media }: Services,
  subject: MediaSubject
): Promise<Pick<Download, 'files' | 'content'>> => {
  const mainFile = await describeFile(media, subject.path);
  if (subject.kind !== 'lesson') return { files: [mainFile], content: null };

  const { revision } = useCatalogStore.getState();
  const content = await (await connect()).fetchLessonContent(subject.id);
  const { files, games, isWhole } = await planGames(media, content.games);
  return {
    // The video goes last, so that a small file's failure never wastes it.
    files: [...files, mainFile],
    // A missing file may yet be uploaded, which changes no revision.
    content: { ...content, games, revision: isWhole ? revision : null },
  };
};
