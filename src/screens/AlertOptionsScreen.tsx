import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AlertEstimate from '../components/alertOptions/AlertEstimate';
import EventAlertSection from '../components/alertOptions/EventAlertSection';
import ExcludedTypesSection from '../components/alertOptions/ExcludedTypesSection';
import QuietHoursSection from '../components/alertOptions/QuietHoursSection';
import ThresholdSection from '../components/alertOptions/ThresholdSection';
import Screen from '../components/base/Screen';
import ScrollContent from '../components/base/ScrollContent';
import TitleBar from '../components/base/TitleBar';
import type { StackScreenProps } from '../navigation/types';

export default function AlertOptionsScreen({
  navigation,
}: StackScreenProps<'AlertOptions'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <>
          <TitleBar
            title={t('alertOptions.title')}
            onBack={navigation.goBack}
          />
          <AlertEstimate />
        </>
      }
    >
      <ScrollContent>
        <QuietHoursSection />
        <ThresholdSection />
        <ExcludedTypesSection />
        <EventAlertSection />
      </ScrollContent>
    </Screen>
  );
}
