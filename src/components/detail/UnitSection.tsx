import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitIndex } from '../../stores/unitStore';
import { listDistinctUnits } from '../../utils/listDistinctUnits';
import AppText from '../base/AppText';
import Panel from '../base/Panel';
import Section from '../base/Section';
import UnitRow from './UnitRow';

interface UnitSectionProps {
  incident: Incident;
}

export default function UnitSection({ incident }: UnitSectionProps): ReactNode {
  const { t } = useTranslation();
  const units = listDistinctUnits(incident, useUnitIndex());
  return (
    <Section title={t('detail.units')}>
      {units.length === 0 ? (
        <AppText variant="body" color="textSecondary">
          {t('detail.noUnits')}
        </AppText>
      ) : (
        <Panel>
          {units.map(unit => (
            <UnitRow key={unit.code} decodedUnit={unit} />
          ))}
        </Panel>
      )}
    </Section>
  );
}
