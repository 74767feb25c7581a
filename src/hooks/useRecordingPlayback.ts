import { useEffect, useState } from 'react';

import { createPlayback, type Playback } from '@/services/playback/playback';
import { useLearnerStore } from '@/store/learnerStore';
import { readListeningPosition, saveListeningPosition } from '@/store/listeningPositions';

/** Playback of an audio resource, from where this learner stopped. Undefined until that is read. */
export const useRecordingPlayback = (resourceId: string): Playback | undefined => {
  const phone = useLearnerStore(state => state.learner?.profile.phone ?? null);
  const [playback, setPlayback] = useState<Playback>();

  useEffect(() => {
    void readListeningPosition({ phone }, resourceId).then(positionSec =>
      setPlayback(
        createPlayback({ positionSec, watchedSec: 0, isGated: false }, viewing =>
          saveListeningPosition({ phone }, resourceId, viewing.positionSec)
        )
      )
    );
  }, [phone, resourceId]);

  return playback;
};
