import { selectIsDownloading, useDownloadsStore } from '@/store/downloadsStore';

import { KeepAwake } from '../common/KeepAwake';

/** A phone that locks itself suspends the app, and the download would have to start again. */
export const AwakeWhileDownloading = () => useDownloadsStore(selectIsDownloading) && <KeepAwake />;
