import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { reportSettingsFailure } from '../../utils/reportSettingsFailure';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import LinkRow from '../base/LinkRow';
import Panel from '../base/Panel';
import Row from '../base/Row';
import Section from '../base/Section';

const INFORMATION_LINKS = [
  { topic: 'help', icon: 'help-circle-outline' },
  { topic: 'privacy', icon: 'shield-lock-outline' },
  { topic: 'credits', icon: 'information-outline' },
] as const;

export default function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notificationSettings, appVersion } = useServices();
  return (
    <Section title={t('settings.about')}>
      <Panel>
        <LinkRow
          isExternal
          icon="cellphone-cog"
          title={t('settings.systemSettings')}
          description={t('settings.systemSettingsNote')}
          onPress={() =>
            notificationSettings.openAppSettings().catch(reportSettingsFailure)
          }
        />
        {INFORMATION_LINKS.map(({ topic, icon }) => (
          <LinkRow
            key={topic}
            icon={icon}
            title={t(`information.${topic}.title`)}
            onPress={() => navigation.navigate('Information', { topic })}
          />
        ))}
      </Panel>
      <Panel>
        <Row
          title={t('settings.emergency')}
          description={t('app.disclaimer')}
          leading={<IconTile icon="phone" tint="red" />}
        />
      </Panel>
      <AppText variant="caption" color="textSecondary" style={styles.version}>
        {t('settings.version', { version: appVersion })}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 8, textAlign: 'center' },
});
