import pLimit from 'p-limit';

import {
  downloadKey,
  emptyDownload,
  totalBytes,
  type Download,
  type MediaSubject,
  type SubjectRef,
} from '@/domain/download';
import {
  allDownloads,
  findDownload,
  forgetDownloads,
  saveDownload,
  showDownload,
} from '@/store/downloadsStore';
import { untilAborted } from '@/utils/deadline';

import { planDownload } from './planDownload';
import { auditFiles, isIntact, removeUnlisted } from './tidyFiles';
import { transferFile } from './transferFile';
import { whenOnline } from '../device/whenOnline';

import type { Services } from '../services';

/** One download at a time: on a slow line, the first lesson is then ready soonest. */
const queue = pLimit(1);
const jobs = new Map<string, AbortController>();

const namesOf = (download: Download | undefined) =>
  download?.files.map(file => file.localUri) ?? [];

const transferAll = async (services: Services, download: Download, signal: AbortSignal) => {
  const total = totalBytes(download.files);
  let finishedBytes = 0;
  let shownPercent = 0;
  const onProgress = (bytesWritten: number) => {
    const percent = Math.floor((100 * (finishedBytes + bytesWritten)) / total);
    if (percent > shownPercent) showDownload({ ...download, progress: percent / 100 });
    shownPercent = percent;
  };

  for (const file of download.files) {
    await transferFile(services, file, { signal, onProgress });
    finishedBytes += file.bytes;
  }
};

const run = async (services: Services, subject: MediaSubject, signal: AbortSignal) => {
  if (signal.aborted) return;
  let download = emptyDownload(subject, 'downloading');
  let outcome = emptyDownload(subject, 'failed');
  try {
    await untilAborted(whenOnline(), signal);
    showDownload(download);
    const plan = await untilAborted(planDownload(services, subject), signal);
    download = { ...download, ...plan };
    showDownload(download);
    await transferAll(services, download, signal);
    if (await isIntact(services.files, download)) {
      outcome = { ...download, status: 'done', progress: 1, downloadedAt: Date.now() };
    }
  } catch {
    // Whatever went wrong, the learner is offered Retry.
  }

  if (!signal.aborted) {
    jobs.delete(downloadKey(subject));
    await saveDownload(outcome);
  }
  await removeUnlisted(services.files, namesOf(download));
};

/** Resolves when the download has ended, in whatever way; the store tells which. */
export const startDownload = async (services: Services, subject: MediaSubject): Promise<void> => {
  const status = findDownload(subject)?.status;
  if (status && status !== 'failed') return;

  const job = new AbortController();
  jobs.set(downloadKey(subject), job);
  void saveDownload(emptyDownload(subject, 'queued'));
  await queue(() => run(services, subject, job.signal));
};

/** Deletes finished downloads and cancels unfinished ones. */
export const deleteDownloads = async (
  { files }: Services,
  subjects: readonly SubjectRef[]
): Promise<void> => {
  const names = subjects.flatMap(subject => namesOf(findDownload(subject)));
  for (const key of subjects.map(downloadKey)) {
    jobs.get(key)?.abort();
    jobs.delete(key);
  }
  forgetDownloads(subjects);
  await removeUnlisted(files, names);
};

export const deleteAllDownloads = (services: Services): Promise<void> =>
  deleteDownloads(
    services,
    allDownloads().map(download => download.subject)
  );

/** Run at launch. New downloads wait for it, so that it never takes their files for strays. */
export const auditDownloads = ({ files }: Services): Promise<void> =>
  queue(() => auditFiles(files));
