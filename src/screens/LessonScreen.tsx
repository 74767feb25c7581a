import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Header } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { RetryButton } from '@/components/common/RetryButton';
import { Screen } from '@/components/common/Screen';
import { LessonDownloadRow } from '@/components/downloads/LessonDownloadRow';
import { GameList } from '@/components/lesson/GameList';
import { GamesButton } from '@/components/lesson/GamesButton';
import { ResourceRow } from '@/components/lesson/ResourceRow';
import { MediaPlayer } from '@/components/player/MediaPlayer';
import { lessonSubject } from '@/domain/download';
import { firstUnpassedGame } from '@/domain/progress';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useGate } from '@/hooks/useGate';
import { useLessonContent } from '@/hooks/useLessonContent';
import { useLessonPlayback } from '@/hooks/useLessonPlayback';
import { useTranslator } from '@/hooks/useTranslator';
import { useCatalogStore } from '@/store/catalogStore';
import { findRecord } from '@/store/progressActions';

import type { Step } from '@/domain/curriculum';
import type { PlayableGame } from '@/domain/lessonContent';
import type { ScreenProps } from '@/navigation/types';

const PICTURE_ASPECT = 9 / 16;

const OpenLesson = ({ step, navigation }: ScreenProps<'Lesson'> & { step: Step }) => {
  const { lesson, courseSlug, number } = step;
  const { t, titleOf } = useTranslator();
  const course = useCatalogStore(state => titleOf(state.curriculum.courses[courseSlug].titles));
  const subject = useMemo(() => lessonSubject(lesson), [lesson]);
  const { content, isCurrent, hasFailed, retry } = useLessonContent(lesson.id);
  const { playback, isWatched } = useLessonPlayback(step, isCurrent ? content?.games : undefined);
  const fullScreen = useFullScreen();
  const pictureHeight = useColumnWidth() * PICTURE_ASPECT;
  const [bodyHeight, setBodyHeight] = useState(0);
  const { games = [], resources = [] } = content ?? {};

  const play = (game: PlayableGame | undefined) =>
    game
      ? navigation.navigate('Game', { lessonId: lesson.id, games, game })
      : navigation.navigate('Results', { lessonId: lesson.id, games, courseSlug });

  const top = (
    <>
      {/* Full screen only resizes the player, so the video goes on without a break. */}
      <View style={fullScreen.isOn && { height: bodyHeight }}>
        <MediaPlayer
          subject={subject}
          playback={playback}
          fullScreen={fullScreen}
          pictureHeight={fullScreen.isOn ? 0 : pictureHeight}
        />
      </View>
      {!fullScreen.isOn && (
        <View className="gap-2 px-4 pb-1 pt-3">
          <AppText testID="title" role="heading" variant="title">
            {titleOf(lesson.titles)}
          </AppText>
          <LessonDownloadRow subject={subject} />
          {games.length > 1 && <GameList games={games} isOpen={isWatched} onPlay={play} />}
          {resources.length > 0 && (
            <AppText role="heading" variant="label" className="pt-2">
              {t('lesson.resources')}
            </AppText>
          )}
        </View>
      )}
    </>
  );

  return (
    <Screen layout={fullScreen.isOn ? 'video' : 'column'}>
      {!fullScreen.isOn && (
        <Header title={t('common.lessonPlace', { course, number })} guidance="lesson" />
      )}
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      >
        <FlashList
          data={fullScreen.isOn ? [] : resources}
          renderItem={({ item }) => <ResourceRow key={item.id} resource={item} />}
          keyExtractor={resource => resource.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={top}
        />
      </View>
      {!fullScreen.isOn && (
        <View className="gap-2 border-t border-line px-4 py-3">
          {hasFailed ? (
            <>
              <Notice inline>{t('lesson.gamesFailed')}</Notice>
              <RetryButton variant="plain" onPress={retry} />
            </>
          ) : (
            <GamesButton
              playback={playback}
              isWatched={isWatched}
              gameCount={content?.games.length}
              onPress={() => play(firstUnpassedGame(findRecord(lesson.id), games) ?? games[0])}
            />
          )}
        </View>
      )}
    </Screen>
  );
};

export const LessonScreen = (props: ScreenProps<'Lesson'>) => {
  const step = useGate(props.route.params.lessonId, 'video');
  return step && <OpenLesson {...props} step={step} />;
};
