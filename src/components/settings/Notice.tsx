import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import type { IconName } from '../../types/icon';
import Button from '../base/Button';
import IconTile from '../base/IconTile';
import Panel from '../base/Panel';
import Row from '../base/Row';

interface NoticeProps {
  icon: IconName;
  texts: { title: string; body: string; action: string };
  onPress: () => void;
}

/** A problem, with the button that solves it. */
export default function Notice({
  icon,
  texts,
  onPress,
}: NoticeProps): ReactNode {
  return (
    <Panel isAccented>
      <>
        <Row
          title={texts.title}
          description={texts.body}
          leading={<IconTile icon={icon} tint="amber" />}
        />
        <Button
          size="small"
          label={texts.action}
          onPress={onPress}
          style={styles.button}
        />
      </>
    </Panel>
  );
}

const styles = StyleSheet.create({
  button: { margin: layout.cardPadding, marginTop: 0 },
});
