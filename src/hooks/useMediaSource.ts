import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { listSubjectSources, localNameOf } from '@/services/media/sources';
import { selectDownload, useDownloadsStore } from '@/store/downloadsStore';

import { useServices } from './useServices';

import type { MediaSubject } from '@/domain/download';

const AUTO_RETRY_MS = 10_000;

interface Tries {
  attempt: number;
  failedUris: readonly string[];
  stalledUri: string | null;
}

const attemptNumber = (attempt: number): Tries => ({ attempt, failedUris: [], stalledUri: null });

/**
 * The address to load a video or a resource from. A source that fails or stalls gives way to the
 * other; when none works, all are tried again soon, and on reconnect. `subject` must be stable.
 */
export const useMediaSource = (subject: MediaSubject) => {
  const services = useServices();
  const localName = useDownloadsStore(state => localNameOf(selectDownload(subject)(state)));
  const [{ attempt, failedUris, stalledUri }, setTries] = useState(attemptNumber(1));
  const [uris, setUris] = useState<readonly string[]>();

  const left = uris?.filter(each => !failedUris.includes(each));
  const uri = left?.find(each => each !== stalledUri) ?? left?.[0];
  const hasFailed = left?.length === 0;
  const isOutOfReach = hasFailed || uri === stalledUri;

  const retry = useCallback(() => setTries(tries => attemptNumber(tries.attempt + 1)), []);
  const reportStall = useCallback(
    (stalled: string | null) => setTries(tries => ({ ...tries, stalledUri: stalled })),
    []
  );
  const reportFailure = useCallback(
    (failed: string) =>
      setTries(tries => ({ ...tries, failedUris: [...tries.failedUris, failed] })),
    []
  );

  useEffect(() => {
    let isCurrent = true;
    void listSubjectSources(services, subject).then(found => isCurrent && setUris(found));
    return () => {
      isCurrent = false;
    };
  }, [failedUris, localName, services, subject]);

  useEffect(
    () => (isOutOfReach ? onlineManager.subscribe(retry) : undefined),
    [isOutOfReach, retry]
  );

  useEffect(() => {
    if (!hasFailed) return undefined;
    const timer = setInterval(() => focusManager.isFocused() && retry(), AUTO_RETRY_MS);
    return () => clearInterval(timer);
  }, [hasFailed, retry]);

  return { uri, attempt, isOutOfReach, reportStall, reportFailure, retry };
};

export type MediaSource = ReturnType<typeof useMediaSource>;
