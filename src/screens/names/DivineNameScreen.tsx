import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { PlayButton } from '../../components/player/PlayButton';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { StepButtons } from '../../components/StepButtons';
import {
  AppText,
  ArabicText,
  Card,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useDivineNames } from '../../hooks/useDivineNames';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { createNameTracks } from '../../services/tracks/nameTracks';

export function DivineNameScreen({
  route,
  navigation,
}: ScreenProps<'DivineName'>): ReactElement {
  const query = useDivineNames();
  const names = query.data ?? [];
  const index = names.findIndex(
    ({ number }) => number === Number(route.params.number),
  );
  const name = names[index];
  const title = t('names.title');
  if (!name) {
    return <ContentPlaceholder title={title} query={query} reason="removed" />;
  }

  const [track] = createNameTracks([name]);
  return (
    <Screen
      footer={
        <StepButtons
          previous={names[index - 1]}
          next={names[index + 1]}
          getLabel={({ transliteration }) => transliteration}
          onSelect={({ number }) =>
            navigation.setParams({ number: String(number) })
          }
        />
      }
    >
      <ScreenHeader
        title={title}
        subtitle={t('names.position', {
          number: name.number,
          total: names.length,
        })}
      />
      <ScreenBody key={name.id}>
        <HeroCard>
          <ArabicText
            size={name.textAr.includes(' ') ? 38 : 60}
            color="goldOnDark"
            align="center"
          >
            {name.textAr}
          </ArabicText>
          <AppText role="heading" variant="title" color="onDark" align="center">
            {name.transliteration}
          </AppText>
          <AppText
            variant="reading"
            color="onDarkSecondary"
            align="center"
            style={styles.meaning}
          >
            {name.meaningFr}
          </AppText>
        </HeroCard>
        {track && (
          <PlayButton track={track} label={t('common.content.listen')} />
        )}
        <Card style={styles.explanation}>
          <AppText role="heading" variant="label" color="goldText">
            {t('names.explanation')}
          </AppText>
          <AppText variant="reading">{name.explanation}</AppText>
        </Card>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  meaning: { marginBottom: spacing.lg },
  explanation: { gap: spacing.xs },
});
