// One file, and so one script: the bundler would move whatever two lazy scripts share,
// such as the animation library, back into the first load.
export { DownloadsScreen } from '@/screens/DownloadsScreen';
export { GameScreen } from '@/screens/GameScreen';
export { LessonScreen } from '@/screens/LessonScreen';
export { PathScreen } from '@/screens/PathScreen';
export { ProfileScreen } from '@/screens/ProfileScreen';
export { ProgressScreen } from '@/screens/ProgressScreen';
export { ResultsScreen } from '@/screens/ResultsScreen';
export { SignInScreen } from '@/screens/SignInScreen';
