import { onlineManager } from '@tanstack/react-query';

import { isOutdated, type Download, type MediaSubject } from '@/domain/download';
import { findDownload } from '@/store/downloadsStore';

import type { Services } from '../services';

export const localNameOf = (download: Download | undefined, path = download?.subject.path) =>
  download?.status === 'done'
    ? download.files.find(file => file.path === path)?.localUri
    : undefined;

/** The addresses to try, in order. The device's copy comes first, since data costs money. */
export const listSources = async (
  { files, media }: Services,
  path: string,
  localName: string | undefined
): Promise<string[]> => {
  const local = localName ? await files.uriOf(localName).catch(() => null) : null;
  const stream = onlineManager.isOnline() ? media.getUrl(path) : null;
  return [local, stream].filter(uri => uri !== null);
};

/** For a lesson's video or a resource. A copy that an editor has since replaced is the last resort. */
export const listSubjectSources = async (
  services: Services,
  subject: MediaSubject
): Promise<string[]> => {
  const download = findDownload(subject);
  const sources = await listSources(services, subject.path, localNameOf(download));
  return download && isOutdated(download, subject) ? sources.reverse() : sources;
};
