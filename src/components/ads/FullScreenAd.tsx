import type { Ad } from '@torenwacht/common/ads';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import Button from '../base/Button';
import ButtonBar from '../base/ButtonBar';
import IconButton from '../base/IconButton';
import Screen from '../base/Screen';
import ScrollContent from '../base/ScrollContent';
import TitleBar from '../base/TitleBar';
import AdCreative from './AdCreative';
import AdReportForm from './AdReportForm';

interface FullScreenAdProps {
  ad: Ad;
  onClose: () => void;
}

export default function FullScreenAd({
  ad,
  onClose,
}: FullScreenAdProps): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Modal
      testID="full-screen-ad"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        header={
          <TitleBar title={t('ads.label')}>
            <IconButton
              icon={isReporting ? 'flag' : 'flag-outline'}
              color="textSecondary"
              label={t('ads.report')}
              onPress={() => setIsReporting(!isReporting)}
            />
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </TitleBar>
        }
      >
        <ScrollContent>
          {isReporting && <AdReportForm adId={ad.id} onSubmit={onClose} />}
          <AdCreative ad={ad} onLinkPress={onClose} />
        </ScrollContent>
        <ButtonBar>
          <Button label={t('ads.continue')} onPress={onClose} />
        </ButtonBar>
      </Screen>
    </Modal>
  );
}
