import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import Touchable from '../base/Touchable';
import IncidentSummary, { type IncidentSummaryProps } from './IncidentSummary';

/** An incident in a list; a tap opens its Detail. */
function IncidentCard(props: IncidentSummaryProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      testID="incident-card"
      onPress={() =>
        navigation.navigate('Detail', { incidentId: props.incident.id })
      }
    >
      <IncidentSummary {...props} />
    </Touchable>
  );
}

export default memo(IncidentCard);
