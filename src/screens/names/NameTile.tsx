import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, ArabicText, Card, NumberStar } from '../../components/ui';
import { t } from '../../i18n';
import type { DivineName } from '../../services/queries/divineNameQueries';
import { colors, spacing } from '../../theme';

interface NameTileProps {
  name: DivineName;
  isPlaying: boolean;
  /** Fills its row. */
  isWide: boolean;
}

export const NameTile = memo(function NameTile({
  name: { number, textAr, transliteration, meaningFr },
  isPlaying,
  isWide,
}: NameTileProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      tone={isPlaying ? 'primary' : 'surface'}
      isPadded={false}
      label={t('names.tileLabel', { number, transliteration, meaningFr })}
      onPress={() =>
        navigation.navigate('DivineName', { number: String(number) })
      }
      style={[
        styles.tile,
        isWide && styles.wideTile,
        isPlaying && styles.playingTile,
      ]}
    >
      <NumberStar number={number} />
      <ArabicText size={30} color="primary" align="center">
        {textAr}
      </ArabicText>
      <AppText variant="label" align="center">
        {transliteration}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {meaningFr}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: '48.3%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  wideTile: { width: '100%' },
  playingTile: { borderColor: colors.primary },
});
