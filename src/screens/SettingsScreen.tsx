import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../components/base/Screen';
import ScrollContent from '../components/base/ScrollContent';
import TitleBar from '../components/base/TitleBar';
import AboutSection from '../components/settings/AboutSection';
import NotificationSection from '../components/settings/NotificationSection';
import RefreshSection from '../components/settings/RefreshSection';
import StatusSection from '../components/settings/StatusSection';
import ToneSection from '../components/settings/ToneSection';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleBar title={t('tabs.Settings')} />}>
      <ScrollContent>
        <NotificationSection />
        <ToneSection />
        <RefreshSection />
        <StatusSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
