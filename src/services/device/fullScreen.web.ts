import { lockAsync, OrientationLock } from 'expo-screen-orientation';

// The page goes full screen, not the video, whose own controls would go round the gate.
const fillScreen = async () => {
  await document.documentElement.requestFullscreen();
  await lockAsync(OrientationLock.LANDSCAPE);
};

export const enterFullScreen = (onDismiss: () => void): (() => void) => {
  const onChange = () => {
    if (!document.fullscreenElement) onDismiss();
  };
  document.addEventListener('fullscreenchange', onChange);
  // A browser that refuses either step still shows the video across its whole window.
  fillScreen().catch(() => undefined);

  return () => {
    document.removeEventListener('fullscreenchange', onChange);
    if (document.fullscreenElement) void document.exitFullscreen();
  };
};
