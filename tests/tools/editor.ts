import { execa } from 'execa';

import { originOf } from '../../dev/stack/addresses';
import { ADMIN_EMULATOR_ENV, adminFirestore } from '../../dev/stack/adminFirestore';
import { ROOT_FOLDER } from '../../dev/stack/folders';
import { privateProjectId } from '../../dev/stack/privateProject';

/** An empty emulator project, and the content commands with their settings aimed at it. */
export const createEditor = () => {
  const projectId = privateProjectId();
  const run = (command: 'init' | 'check', ...flags: string[]) =>
    execa('npm', ['run', '--silent', `content:${command}`, '--', ...flags], {
      cwd: ROOT_FOLDER,
      env: {
        ...ADMIN_EMULATOR_ENV,
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
        EXPO_PUBLIC_MEDIA_BASE_URL: `${originOf('devServer')}/media`,
      },
      lines: true,
      reject: false,
    });
  return { projectId, db: adminFirestore(projectId), run };
};
