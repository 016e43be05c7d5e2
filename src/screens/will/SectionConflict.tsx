import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ChoiceRow, Notice, SectionHeader } from '../../components/ui';
import {
  listConflictingSections,
  SIDES,
  type DivergedWills,
  type SectionChoices,
} from '../../domain/will/mergeWills';
import { t } from '../../i18n';
import { formatSaveTime } from '../../i18n/formatWill';
import { spacing } from '../../theme';
import { ConflictLayout } from './ConflictLayout';
import { SectionText } from './SectionText';

interface SectionConflictProps {
  wills: DivergedWills;
  onChoose: (choices: SectionChoices) => void;
  onPostpone: () => void;
}

/** Asks about each section that both devices changed. */
export function SectionConflict({
  wills,
  onChoose,
  onPostpone,
}: SectionConflictProps): ReactElement {
  const [choices, setChoices] = useState<SectionChoices>({});
  const sections = listConflictingSections(wills);
  return (
    <ConflictLayout
      message={t('will.conflict.sectionsMessage', { count: sections.length })}
      keepLabel={t('will.conflict.keepSections')}
      isChosen={sections.every((section) => choices[section])}
      confirmMessage={t('will.conflict.confirmMessage.sections')}
      onConfirm={() => onChoose(choices)}
      onPostpone={onPostpone}
    >
      {SIDES.some((side) => wills[side].status === 'locked') && (
        <Notice
          icon="lock-outline"
          message={t('will.conflict.lockedMessage')}
        />
      )}
      {sections.map((section) => (
        <View
          key={section}
          role="radiogroup"
          aria-label={t(`will.sections.${section}`)}
          style={styles.group}
        >
          <SectionHeader title={t(`will.sections.${section}`)} />
          {SIDES.map((side) => (
            <Card
              key={side}
              isPadded={false}
              tone={choices[section] === side ? 'primary' : 'surface'}
            >
              <ChoiceRow
                role="radio"
                title={t(`will.conflict.${side}`)}
                subtitle={formatSaveTime(wills[side])}
                isChecked={choices[section] === side}
                onPress={() => setChoices({ ...choices, [section]: side })}
              />
              <View style={styles.text}>
                <SectionText will={wills[side]} section={section} />
              </View>
            </Card>
          ))}
        </View>
      ))}
    </ConflictLayout>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  text: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
