import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { PlayButton } from '../../components/player/PlayButton';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { StepButtons } from '../../components/StepButtons';
import { WordSummary } from '../../components/WordSummary';
import {
  AppText,
  ArabicText,
  Card,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
  Star,
} from '../../components/ui';
import {
  canJoinNextLetter,
  getLetterForms,
  LETTER_POSITIONS,
} from '../../domain/arabic/letterForms';
import { useArabicContent } from '../../hooks/useArabic';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { ArabicLetter } from '../../services/queries/arabicQueries';
import { colors, heroGradients, spacing } from '../../theme';
import { createLetterTrack } from '../../services/tracks/arabicTracks';
import { GlyphGrid, GlyphTile } from './GlyphTile';

function LetterHero({ letter }: { letter: ArabicLetter }): ReactElement {
  return (
    <HeroCard gradient={heroGradients.dusk}>
      <View style={styles.heroRow}>
        <Star size={124} fill={heroGradients.dusk[1]} stroke={colors.gold}>
          <ArabicText
            size={60}
            color="goldOnDark"
            align="center"
            allowFontScaling={false}
            style={styles.glyph}
          >
            {letter.textAr}
          </ArabicText>
        </Star>
        <View style={styles.names}>
          <ArabicText size={28} color="goldOnDark" align="center">
            {letter.nameAr}
          </ArabicText>
          <AppText variant="heading" color="onDark" align="center">
            {t('arabic.letter.pronunciation', {
              transliteration: letter.transliteration,
            })}
          </AppText>
        </View>
      </View>
      <AppText color="onDark" align="center">
        {letter.pronunciation}
      </AppText>
    </HeroCard>
  );
}

export function ArabicLetterScreen({
  route,
  navigation,
}: ScreenProps<'ArabicLetter'>): ReactElement {
  const query = useArabicContent();
  const letters = query.data?.letters ?? [];
  const index = letters.findIndex(
    ({ position }) => position === Number(route.params.position),
  );
  const letter = letters[index];
  if (!letter) {
    return (
      <ContentPlaceholder
        title={t('arabic.title')}
        query={query}
        reason="removed"
      />
    );
  }

  const forms = getLetterForms(letter.textAr);
  const track = createLetterTrack(letter);
  return (
    <Screen
      footer={
        <StepButtons
          previous={letters[index - 1]}
          next={letters[index + 1]}
          getLabel={({ name }) => name}
          onSelect={({ position }) =>
            navigation.setParams({ position: String(position) })
          }
        />
      }
    >
      <ScreenHeader
        title={letter.name}
        subtitle={t('arabic.letter.position', {
          position: letter.position,
          total: letters.length,
        })}
      />
      <ScreenBody key={letter.id}>
        <LetterHero letter={letter} />
        {track && (
          <PlayButton track={track} label={t('common.content.listen')} />
        )}
        <SectionHeader title={t('arabic.letter.forms')} />
        <GlyphGrid>
          {LETTER_POSITIONS.map((position) => (
            <GlyphTile
              key={position}
              glyph={forms[position]}
              caption={t(`arabic.letter.positions.${position}`)}
            />
          ))}
        </GlyphGrid>
        {!canJoinNextLetter(letter.textAr) && (
          <Notice
            icon="link-variant-off"
            message={t('arabic.letter.nonJoining')}
          />
        )}
        <SectionHeader title={t('arabic.letter.example')} />
        <Card>
          <WordSummary
            title={letter.exampleFr}
            subtitle={letter.exampleTransliteration}
            textAr={letter.exampleAr}
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heroRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  // Amiri sets an isolated letter below the middle of its line.
  glyph: { marginTop: -spacing.md },
  names: { flexShrink: 1 },
});
