import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import AppText from './AppText';

interface ListHeadingProps {
  title: string;
}

export default function ListHeading({ title }: ListHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="capitals"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 5,
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
