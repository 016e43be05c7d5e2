import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { PackOffer } from '../../components/packs/PackOffer';
import { TileGrid, TopicTile } from '../../components/TopicTile';
import {
  Icon,
  ListGroup,
  ListRow,
  ScreenBody,
  SectionHeader,
  Star,
} from '../../components/ui';
import { useOccasionProgress } from '../../hooks/useInvocations';
import { t } from '../../i18n';
import type { Occasion } from '../../services/queries/invocationQueries';
import { tints } from '../../theme';
import { getOccasionTint } from '../../domain/invocations/getOccasionTint';

const GROUPS = ['daily', 'worship', 'life', 'hardship'] as const;

export function OccasionGroups({
  occasions,
}: {
  occasions: Occasion[];
}): ReactElement {
  const navigation = useNavigation();
  const getProgress = useOccasionProgress();
  const hasAudio = occasions.some(({ invocations }) =>
    invocations.some(({ audioUrl }) => audioUrl),
  );

  function formatProgress(occasion: Occasion): string | undefined {
    const { doneCount, totalCount, isFinished } = getProgress(occasion);
    if (doneCount === 0) return undefined;
    return isFinished
      ? t('invocations.counter.done')
      : t('invocations.progress', { doneCount, totalCount });
  }

  function getEntryProps({ id, title, invocations }: Occasion) {
    return {
      title,
      subtitle: t('invocations.count', { count: invocations.length }),
      onPress: () => navigation.navigate('Occasion', { id }),
    };
  }

  function renderTile(occasion: Occasion): ReactElement {
    return (
      <TopicTile
        key={occasion.id}
        icon={occasion.icon}
        tint={getOccasionTint(occasion)}
        badge={formatProgress(occasion)}
        {...getEntryProps(occasion)}
      />
    );
  }

  function renderRow(occasion: Occasion): ReactElement {
    const { light, dark } = tints[getOccasionTint(occasion)];
    return (
      <ListRow
        key={occasion.id}
        value={formatProgress(occasion)}
        leading={
          <Star size={44} fill={light}>
            <Icon name={occasion.icon} size={20} color={dark} />
          </Star>
        }
        {...getEntryProps(occasion)}
      />
    );
  }

  return (
    <ScreenBody>
      {hasAudio && <PackOffer id="invocations" />}
      {GROUPS.map((group) => {
        const members = occasions.filter(
          (occasion) => occasion.group === group,
        );
        if (members.length === 0) return null;
        return (
          <Fragment key={group}>
            <SectionHeader title={t(`invocations.groups.${group}`)} />
            {group === 'daily' ? (
              <TileGrid>{members.map(renderTile)}</TileGrid>
            ) : (
              <ListGroup>{members.map(renderRow)}</ListGroup>
            )}
          </Fragment>
        );
      })}
    </ScreenBody>
  );
}
