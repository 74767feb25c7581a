let hushSpeaker: (() => void) | undefined;

/** One voice at a time: a guide, a word or a video that starts to speak hushes the one before. */
export const takeFloor = (hush: () => void): void => {
  if (hushSpeaker !== hush) hushSpeaker?.();
  hushSpeaker = hush;
};

export const leaveFloor = (hush: () => void): void => {
  if (hushSpeaker === hush) hushSpeaker = undefined;
};

export const hushFloor = (): void => hushSpeaker?.();
