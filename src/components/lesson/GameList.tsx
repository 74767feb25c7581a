import { COLORS } from '@/constants/theme';
import { findGameRecord } from '@/domain/progress';
import { starsFor } from '@/domain/score';
import { useTranslator } from '@/hooks/useTranslator';
import { useLearnerStore } from '@/store/learnerStore';

import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Stars } from '../common/Stars';

import type { PlayableGame } from '@/domain/lessonContent';

interface GameListProps {
  games: readonly PlayableGame[];
  isOpen: boolean;
  onPlay(game: PlayableGame): void;
}

const GameRow = ({
  game,
  isOpen,
  onPlay,
}: Omit<GameListProps, 'games'> & { game: PlayableGame }) => {
  const { t } = useTranslator();
  const result = useLearnerStore(state =>
    findGameRecord(state.records.get(game.lessonId), game.id)
  );
  const look = result?.passed
    ? ({
        icon: 'checkmark-circle',
        color: COLORS.success,
        detail: t('lesson.passed', { score: result.best }),
        accessory: <Stars earned={starsFor(result.best)} />,
      } as const)
    : ({
        icon: isOpen ? 'game-controller' : 'lock-closed',
        detail: t('lesson.notPassed'),
      } as const);

  return (
    <Row
      {...look}
      testID={`game-${game.id}`}
      title={t(`game.${game.kind}`)}
      disabled={!isOpen}
      onPress={() => onPlay(game)}
    />
  );
};

export const GameList = ({ games, ...row }: GameListProps) => {
  const { t } = useTranslator();
  return (
    <>
      <AppText role="heading" variant="label" className="pt-2">
        {t('lesson.games')}
      </AppText>
      {games.map(game => (
        <GameRow key={game.id} game={game} {...row} />
      ))}
    </>
  );
};
