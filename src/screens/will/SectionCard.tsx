import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  screenStyles,
  Touchable,
  useIsLargeText,
} from '../../components/ui';
import { listInvalidSections } from '../../domain/will/validateWillForm';
import type { WillSection } from '../../domain/will/will';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';
import { BequestFields, BequestTotal } from './BequestFields';
import { getSectionProgress } from './getSectionProgress';
import type { SectionProps } from './SectionProps';
import { LongTextField, TestatorFields, WitnessFields } from './sectionFields';

const MARKS = {
  invalid: { name: 'alert-circle', color: colors.error },
  complete: { name: 'check-circle', color: colors.primary },
  incomplete: { name: 'circle-outline', color: colors.borderStrong },
} as const;

function SectionFields({
  section,
  ...props
}: SectionProps & { section: WillSection }): ReactElement {
  if (section === 'testator') return <TestatorFields {...props} />;
  if (section === 'bequests') return <BequestFields {...props} />;
  if (section === 'witnesses') return <WitnessFields {...props} />;
  return <LongTextField {...props} section={section} />;
}

interface SectionCardProps extends SectionProps {
  section: WillSection;
  isOpen: boolean;
  onToggle: () => void;
}

export function SectionCard({
  isOpen,
  onToggle,
  ...props
}: SectionCardProps): ReactElement {
  const { section, form, errors } = props;
  const title = t(`will.sections.${section}`);
  const progress = getSectionProgress(form, section);
  const isInvalid = listInvalidSections(errors).includes(section);
  const summary = isInvalid ? t('will.progress.invalid') : progress.label;
  const completion = progress.isComplete ? 'complete' : 'incomplete';
  const showsTotal = isOpen && section === 'bequests';
  const isLargeText = useIsLargeText();
  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={`${title}, ${summary}`}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={styles.header}
      >
        {!isOpen && <Icon {...MARKS[isInvalid ? 'invalid' : completion]} />}
        <View style={[screenStyles.fill, !isLargeText && styles.texts]}>
          <AppText
            variant={isOpen ? 'heading' : 'label'}
            style={!isLargeText && screenStyles.fill}
          >
            {title}
          </AppText>
          {!isOpen && (
            <AppText
              variant="caption"
              color={isInvalid ? 'error' : 'textSecondary'}
            >
              {summary}
            </AppText>
          )}
          {showsTotal && <BequestTotal bequests={form.bequests} />}
        </View>
        {!showsTotal && (
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color={colors.textSecondary}
          />
        )}
      </Touchable>
      {isOpen && (
        <View style={styles.fields}>
          <SectionFields {...props} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fields: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
