import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import {
  AppText,
  Card,
  ChoiceRow,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  screenStyles,
  SectionHeader,
} from '../../components/ui';
import type { Checklist } from '../../hooks/useChecklist';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';
import type { TravelCountry } from '../../services/queries/informationQueries';
import { colors, spacing } from '../../theme';
import { CountryCover } from './CountryCover';

interface TravelFormalitiesProps {
  country: TravelCountry;
  checklist: Checklist;
}

export function TravelFormalities({
  country,
  checklist,
}: TravelFormalitiesProps): ReactElement {
  const openUrl = useOpenUrl();
  const { documents, notes, links } = country;
  return (
    <>
      <Card style={styles.row}>
        <CountryCover country={country} size={88} />
        <View style={screenStyles.fill}>
          <AppText variant="heading">{country.summary}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {country.passports}
          </AppText>
        </View>
      </Card>

      <SectionHeader title={t('information.travel.documents')} />
      <View style={styles.row}>
        <View style={screenStyles.fill}>
          <ProgressBar
            label={t('information.travel.documents')}
            ratio={checklist.checkedCount / documents.length}
          />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {t('information.travel.progress', {
            count: checklist.checkedCount,
            total: documents.length,
          })}
        </AppText>
      </View>
      <ListGroup>
        {documents.map(({ key, title, note }) => (
          <ChoiceRow
            key={key}
            role="checkbox"
            title={title}
            subtitle={note ?? undefined}
            isChecked={checklist.isChecked(key)}
            onPress={() => checklist.toggleItem(key)}
          />
        ))}
      </ListGroup>

      {notes !== null && (
        <>
          <SectionHeader title={t('information.travel.notes')} />
          <MarkdownText text={notes} isCompact />
        </>
      )}

      {links.length > 0 && (
        <SectionHeader title={t('information.travel.links')} />
      )}
      <Notice tone="warning" message={t('information.travel.disclaimer')} />
      {links.length > 0 && (
        <ListGroup>
          {links.map(({ label, url }) => (
            <ListRow
              key={url}
              icon="bank-outline"
              title={label}
              accessory={
                <Icon
                  name="open-in-new"
                  size={18}
                  color={colors.textSecondary}
                />
              }
              onPress={() => openUrl(url)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
