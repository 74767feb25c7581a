import { View } from 'react-native';

import { useRecordingPlayback } from '@/hooks/useRecordingPlayback';

import { Icon } from '../common/Icon';
import { KIND_LOOKS } from '../downloads/downloadLooks';
import { MediaPlayer } from '../player/MediaPlayer';

import type { MediaSubject } from '@/domain/download';

const COVER_HEIGHT = 128;

export const RecordingPlayer = ({ subject }: { subject: MediaSubject }) => {
  const playback = useRecordingPlayback(subject.id);
  const cover = (
    <View className="absolute inset-0 items-center justify-center bg-cream">
      <Icon name={KIND_LOOKS.audio.icon} color={KIND_LOOKS.audio.color} size={64} />
    </View>
  );
  return (
    <View className="overflow-hidden rounded-card">
      {playback && (
        <MediaPlayer
          subject={subject}
          playback={playback}
          pictureHeight={COVER_HEIGHT}
          cover={cover}
        />
      )}
    </View>
  );
};
