import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { BackHandler } from 'react-native';

/** Returns the way out. `onDismiss` is called when the learner asks the system to leave. */
export const enterFullScreen = (onDismiss: () => void): (() => void) => {
  void lockAsync(OrientationLock.LANDSCAPE);
  const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
    onDismiss();
    return true;
  });

  return () => {
    backButton.remove();
    void lockAsync(OrientationLock.PORTRAIT_UP);
  };
};
