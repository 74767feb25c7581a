export { adminFirestore } from '../../dev/stack/adminFirestore';
export { callFunction } from '../../dev/stack/callFunction';
export { latestCode, readInbox } from '../../dev/stack/inbox';
export { seedCatalog } from '../../dev/stack/seedCatalog';
export { signIn } from '../../dev/stack/signIn';
