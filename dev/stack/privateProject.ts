import { randomUUID } from 'node:crypto';

/** An empty emulator project, in which one test or benchmark disturbs no other. */
export const privateProjectId = (): string => `demo-${randomUUID().slice(0, 8)}`;
