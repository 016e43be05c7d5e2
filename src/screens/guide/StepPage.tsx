import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/player/PlayButton';
import {
  AppText,
  Badge,
  Card,
  Icon,
  screenStyles,
  Touchable,
} from '../../components/ui';
import type { Track } from '../../domain/player/track';
import { t } from '../../i18n';
import type { GuideStep } from '../../services/queries/guideQueries';
import { colors, radii, spacing } from '../../theme';
import { QuotationText } from './QuotationText';
import { StepImage } from './StepImage';

interface StepPageProps {
  step: GuideStep;
  /** The recording of the step's words. */
  track: Track | null;
}

export function StepPage({ step, track }: StepPageProps): ReactElement {
  const navigation = useNavigation();
  const { title, caption, imageUrl, quotation, transliteration } = step;
  return (
    <ScrollView
      contentContainerStyle={[screenStyles.listContent, screenStyles.stack]}
    >
      <Touchable
        aria-label={t('guide.steps.enlarge', { title })}
        onPress={() => navigation.navigate('GuideZoom', { imageUrl, title })}
      >
        <StepImage step={step} />
        <View style={styles.zoomHint}>
          <Icon name="magnify-plus-outline" size={20} color={colors.onDark} />
        </View>
      </Touchable>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="reading">{caption}</AppText>
      </View>
      {quotation && (
        <Card tone="gold" style={styles.words}>
          <View style={styles.badge}>
            <Badge tone="onGold" label={t('guide.steps.words')} />
            {track && <PlayButton track={track} />}
          </View>
          <QuotationText
            quotation={quotation}
            transliteration={transliteration}
          />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  zoomHint: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  texts: { gap: spacing.xs, marginTop: spacing.xs },
  words: { gap: spacing.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
