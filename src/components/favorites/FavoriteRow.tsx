import { useNavigation } from '@react-navigation/native';
import type { Incident } from '@torenwacht/common/incident';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { FAVORITE_ICONS, getIncidentIcon } from '../../data/icons';
import { useRemoveFavorite } from '../../hooks/useRemoveFavorite';
import { useTodayNumber } from '../../stores/clockStore';
import { SERVICE_COLORS } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { FavoriteType } from '../../types/favorite';
import { formatDayAndTime } from '../../utils/formatTime';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import LinkRow from '../base/LinkRow';
import Touchable from '../base/Touchable';

interface FavoriteRowProps {
  type: FavoriteType;
  name: string;
  latestIncident?: Incident;
}

export default function FavoriteRow({
  type,
  name,
  latestIncident,
}: FavoriteRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const removeFavorite = useRemoveFavorite();
  const todayNumber = useTodayNumber();
  const [isSwiped, setIsSwiped] = useState(false);

  const summary = latestIncident
    ? {
        icon: getIncidentIcon(latestIncident),
        tint: SERVICE_COLORS[latestIncident.service].tint,
        description: `${latestIncident.readableText} · ${formatDayAndTime(Date.parse(latestIncident.dispatchedAt), todayNumber)}`,
      }
    : { icon: FAVORITE_ICONS[type], description: t('favorites.noIncidents') };

  function renderRemoveButton(): ReactNode {
    return (
      <Touchable
        aria-hidden={!isSwiped}
        onPress={() => removeFavorite(type, name)}
        style={styles.removeButton}
      >
        <Icon name="trash-can-outline" color={colors.white} />
        <AppText variant="captionStrong" color="white">
          {t('favorites.remove')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderRemoveButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}
    >
      <LinkRow
        {...summary}
        title={t(`favorites.title.${type}`, { name })}
        disabled={isSwiped}
        onPress={() => navigation.navigate('History', { type, name })}
        accessibilityActions={[
          { name: 'remove', label: t('favorites.remove') },
        ]}
        onAccessibilityAction={() => removeFavorite(type, name)}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: layout.screenPadding,
    backgroundColor: colors.urgent,
  },
}));
