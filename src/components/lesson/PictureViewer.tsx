import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaSource } from '@/hooks/useMediaSource';
import { useTranslator } from '@/hooks/useTranslator';

import { Spinner } from '../common/Spinner';
import { OutOfReach } from '../player/OutOfReach';

import type { MediaSubject } from '@/domain/download';

export const PictureViewer = ({ subject }: { subject: MediaSubject }) => {
  const { titleOf } = useTranslator();
  const { uri, isOutOfReach, reportFailure, retry } = useMediaSource(subject);
  const [aspectRatio, setAspectRatio] = useState<number>();

  return (
    <View className="overflow-hidden rounded-card bg-white">
      {isOutOfReach ? (
        <OutOfReach kind={subject.kind} onRetry={retry} />
      ) : (
        <View className="justify-center" style={{ aspectRatio: aspectRatio ?? 1 }}>
          {aspectRatio === undefined && <Spinner />}
          {uri !== undefined && (
            <Image
              source={uri}
              accessibilityLabel={titleOf(subject.titles)}
              contentFit="contain"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={() => reportFailure(uri)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
    </View>
  );
};
