import { execa } from 'execa';
import which from 'which';

export const checkPrerequisites = async (): Promise<void> => {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new Error('The Firebase CLI is missing. Install it: npm install -g firebase-tools@14');
  }
  // macOS has a `java` command even when it has no Java.
  const java = await execa('java', ['-version'], { reject: false });
  if (java.failed) throw new Error('Java is missing. Install a Java runtime, version 17 or later.');
};
