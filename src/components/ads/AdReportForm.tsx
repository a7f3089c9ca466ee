import { AD_REPORT_REASONS, type AdReport } from '@torenwacht/common/ads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { hideAd } from '../../stores/adStore';
import { displayError, displayToast } from '../../stores/toastStore';
import LinkRow from '../base/LinkRow';
import Panel from '../base/Panel';
import Section from '../base/Section';

interface AdReportFormProps {
  adId: string;
  onSubmit: () => void;
}

export default function AdReportForm({
  adId,
  onSubmit,
}: AdReportFormProps): ReactNode {
  const { t } = useTranslation();
  const { adProvider } = useServices();

  function submitReport(reason: AdReport['reason']): void {
    onSubmit();
    hideAd(adId);
    adProvider.reportAd({ adId, reason }).then(
      () => displayToast({ type: 'success', message: t('ads.reportSent') }),
      () => displayError(t('ads.reportFailed')),
    );
  }

  return (
    <Section title={t('ads.reportQuestion')}>
      <Panel>
        {AD_REPORT_REASONS.map(reason => (
          <LinkRow
            key={reason}
            title={t(`ads.reasons.${reason}`)}
            onPress={() => submitReport(reason)}
          />
        ))}
      </Panel>
    </Section>
  );
}
