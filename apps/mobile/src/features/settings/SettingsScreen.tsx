import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { AccountActions, AccountPanel } from '@/features/account/AccountSettings';
import { DownloadSettings } from '@/features/media/DownloadSettings';
import { ReminderSettings } from '@/features/reminder/ReminderSettings';
import { WidgetSettings } from '@/features/widget/WidgetSettings';

import { StudySettings } from './StudySettings';
import { usePreferences, useProfile, useUpdatePreferences, useUpdateProfile } from './useSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen header={<TabHeader title={t('tabs.Settings')} />}>
      <AccountPanel />
      <StudySettings />
      <ReminderSettings />
      <ListGroup title={t('settings.appearance')}>
        <ChoiceRow
          emoji="artist-palette"
          label={t('settings.theme')}
          options={[
            { value: 'dark', label: t('settings.themeDark'), emoji: 'crescent-moon' },
            { value: 'light', label: t('settings.themeLight'), emoji: 'sun' },
            {
              value: 'auto',
              label: t('settings.auto'),
              description: t('settings.followsDevice'),
              emoji: 'mobile-phone',
            },
          ]}
          value={useProfile().theme}
          onChange={(theme) => updateProfile({ theme })}
        />
        <ChoiceRow
          emoji="globe-with-meridians"
          label={t('settings.language')}
          options={[
            { value: 'tr', label: 'Türkçe' },
            { value: 'en', label: 'English', description: t('settings.cardsStayTurkish') },
            { value: 'auto', label: t('settings.auto'), description: t('settings.followsDevice') },
          ]}
          value={usePreferences().language}
          onChange={(language) => updatePreferences({ language })}
        />
      </ListGroup>
      <WidgetSettings />
      <DownloadSettings />
      <AccountActions />
      <ListGroup title={t('settings.about')}>
        <ListRow
          emoji="scroll"
          label={t('sources.title')}
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          emoji="elephant"
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </ListGroup>
    </Screen>
  );
}
