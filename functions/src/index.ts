import { initializeApp } from 'firebase-admin/app';

export { accountExists } from './accountExists';
export { claimGuest } from './claimGuest';
export { deleteAccount } from './deleteAccount';
export { mergeProgress } from './mergeProgress';
export { requestCode } from './requestCode';
export { stampRevision } from './stampRevision';
export { verifyCode } from './verifyCode';

initializeApp();
