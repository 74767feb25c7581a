import { useMemo, useState } from 'react';

import { resourceSubject } from '@/domain/download';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { hushFloor } from '@/services/audio/floor';
import { openPdf } from '@/services/media/openPdf';
import { findDownload } from '@/store/downloadsStore';

import { PictureViewer } from './PictureViewer';
import { RecordingPlayer } from './RecordingPlayer';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';
import { FileRow } from '../downloads/FileRow';

import type { Resource } from '@/domain/catalog';

/** Pictures and recordings open in a dialog. A PDF goes to the system, and has one only if that fails. */
export const ResourceRow = ({ resource }: { resource: Resource }) => {
  const services = useServices();
  const { t, titleOf } = useTranslator();
  const subject = useMemo(() => resourceSubject(resource), [resource]);
  const isInReach = useIsOnline() || findDownload(subject)?.status === 'done';
  const [isShown, setIsShown] = useState(false);

  const open = () => {
    hushFloor();
    if (subject.kind === 'pdf') openPdf(services, subject).catch(() => setIsShown(true));
    else setIsShown(true);
  };

  return (
    <>
      <FileRow subject={subject} onOpen={open} />
      {isShown && (
        <Dialog title={titleOf(subject.titles)} onClose={() => setIsShown(false)}>
          {subject.kind === 'image' && <PictureViewer subject={subject} />}
          {subject.kind === 'audio' && <RecordingPlayer subject={subject} />}
          {subject.kind === 'pdf' && (
            <Notice>{t(isInReach ? 'lesson.noViewer' : 'player.connectToOpen')}</Notice>
          )}
        </Dialog>
      )}
    </>
  );
};
