import { focusManager, onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { listSubjectSources, localNameOf } from '@/services/media/sources';
import { selectDownload, useDownloadsStore } from '@/store/downloadsStore';

import { useServices } from './useServices';

import type { MediaSubject } from '@/domain/download';

const AUTO_RETRY_MS = 10_000;

/**
 * The address to load a video or a resource from: undefined while it is looked up, null when every
 * source has failed. Then it tries again by itself, soon and on reconnect. `subject` must be stable.
 */
export const useMediaSource = (subject: MediaSubject) => {
  const services = useServices();
  const localName = useDownloadsStore(state => localNameOf(selectDownload(subject)(state)));
  const [failedUris, setFailedUris] = useState<readonly string[]>([]);
  const [uri, setUri] = useState<string | null>();

  const retry = useCallback(() => setFailedUris([]), []);
  const reportFailure = useCallback(
    (failed: string) => setFailedUris(uris => [...uris, failed]),
    []
  );

  useEffect(() => {
    let isCurrent = true;
    void listSubjectSources(services, subject).then(uris => {
      if (isCurrent) setUri(uris.find(each => !failedUris.includes(each)) ?? null);
    });
    return () => {
      isCurrent = false;
    };
  }, [failedUris, localName, services, subject]);

  useEffect(() => {
    if (uri !== null) return undefined;
    const timer = setInterval(() => focusManager.isFocused() && retry(), AUTO_RETRY_MS);
    const stopWatchingNetwork = onlineManager.subscribe(retry);
    return () => {
      clearInterval(timer);
      stopWatchingNetwork();
    };
  }, [retry, uri]);

  return { uri, reportFailure, retry };
};
