import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK, PORTS } from './addresses';
import { ROOT_FOLDER } from './folders';

/** The emulator asks Google's Secret Manager for any secret that this file lacks. */
export const writeSecrets = (): Promise<void> =>
  writeFile(
    path.join(ROOT_FOLDER, 'functions/.secret.local'),
    [
      `SMTP_URL=smtp://${LOOPBACK}:${PORTS.smtp}?requireTLS=false`,
      'SMS_GATEWAY_ADDRESS={phone}@sms.example',
      'SMS_FROM=codes@sender.example',
      `CODE_SECRET=${randomBytes(32).toString('hex')}`,
    ].join('\n')
  );
