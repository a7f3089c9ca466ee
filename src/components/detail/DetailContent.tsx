import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { displayError } from '../../stores/toastStore';
import { layout } from '../../theme/layout';
import { buildMapsUrl } from '../../utils/mapLocation';
import Button from '../base/Button';
import ButtonBar from '../base/ButtonBar';
import DetailHero from './DetailHero';
import MapCard from './MapCard';
import RawTextSection from './RawTextSection';
import TimelineSection from './TimelineSection';
import UnitSection from './UnitSection';

interface DetailContentProps {
  incident: Incident;
  onSelectIncident: (incidentId: string) => void;
}

export default function DetailContent({
  incident,
  onSelectIncident,
}: DetailContentProps): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const insets = useSafeAreaInsets();
  const mapsUrl = buildMapsUrl(incident, Platform.OS);

  function openMaps(url: string): void {
    linkOpener.openUrl(url).catch(() => displayError(t('detail.mapsFailed')));
  }

  return (
    <>
      <ScrollView
        contentContainerStyle={
          mapsUrl === null && { paddingBottom: insets.bottom }
        }
      >
        <DetailHero incident={incident} />
        <View style={styles.sections}>
          <MapCard incident={incident} />
          <TimelineSection incident={incident} onSelect={onSelectIncident} />
          <UnitSection incident={incident} />
          <RawTextSection rawText={incident.rawText} />
        </View>
      </ScrollView>
      {mapsUrl !== null && (
        <ButtonBar>
          <Button
            icon="navigation-variant"
            label={t('detail.openMaps')}
            onPress={() => openMaps(mapsUrl)}
          />
        </ButtonBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: layout.sectionGap, padding: layout.screenPadding },
});
