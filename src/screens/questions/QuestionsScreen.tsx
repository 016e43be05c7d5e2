import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  Screen,
  ScreenHeader,
  screenStyles,
  SegmentedControl,
} from '../../components/ui';
import { useUnreadAnswerIds } from '../../hooks/useUnreadAnswers';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { MembersOnly } from './MembersOnly';
import { MyQuestionList } from './MyQuestionList';
import { PublicAnswerSearch } from './PublicAnswerSearch';
import { useAskAction } from './useAskAction';

const TABS = ['public', 'mine'] as const;

export function QuestionsScreen({
  navigation,
  route,
}: ScreenProps<'Questions'>): ReactElement {
  const askAction = useAskAction();
  const count = useUnreadAnswerIds().length;
  const tab = route.params?.tab === 'mine' ? 'mine' : 'public';
  return (
    <Screen>
      <ScreenHeader
        title={t('questions.title')}
        action={
          tab === 'public' && <IconButton {...askAction} variant="primary" />
        }
      />
      <View style={screenStyles.toolbar}>
        <SegmentedControl<(typeof TABS)[number]>
          label={t('questions.title')}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
          options={TABS.map((value) => ({
            value,
            label: t(`questions.tabs.${value}`),
            attention:
              value === 'mine' && count > 0
                ? t('questions.unread.count', { count })
                : undefined,
          }))}
        />
      </View>
      {tab === 'public' ? (
        <PublicAnswerSearch />
      ) : (
        <MembersOnly>
          {(userId) => <MyQuestionList userId={userId} />}
        </MembersOnly>
      )}
    </Screen>
  );
}
