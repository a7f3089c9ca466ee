import type { DecodedUnit } from '@torenwacht/common/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getUnitIcon } from '../../data/icons';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { SERVICE_COLORS } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { joinParts } from '../../utils/describeIncident';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import Row from '../base/Row';

interface UnitRowProps {
  decodedUnit: DecodedUnit;
}

export default function UnitRow({
  decodedUnit: { code, codeType, unit },
}: UnitRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  if (!unit) {
    return (
      <Row
        title={code}
        description={t(`detail.unknownUnit.${codeType}`)}
        leading={!isNarrow && <IconTile icon="help" />}
      />
    );
  }
  return (
    <Row
      title={unit.unitName}
      description={joinParts([unit.station, unit.vehicleType], ' · ')}
      leading={
        !isNarrow && (
          <IconTile
            icon={getUnitIcon(unit)}
            tint={SERVICE_COLORS[unit.service].tint}
          />
        )
      }
      trailing={
        unit.vehicleNumber !== null && (
          <AppText
            variant="code"
            color="textSecondary"
            maxFontSizeMultiplier={layout.compactFontScale}
          >
            {unit.vehicleNumber}
          </AppText>
        )
      }
    />
  );
}
