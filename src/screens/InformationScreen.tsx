import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/base/AppText';
import Panel from '../components/base/Panel';
import Screen from '../components/base/Screen';
import ScrollContent from '../components/base/ScrollContent';
import Section from '../components/base/Section';
import TitleBar from '../components/base/TitleBar';
import GlossarySection from '../components/settings/GlossarySection';
import type { StackScreenProps } from '../navigation/types';
import { layout } from '../theme/layout';

/** A page of text: help, privacy or credits. */
export default function InformationScreen({
  navigation,
  route,
}: StackScreenProps<'Information'>): ReactNode {
  const { t } = useTranslation();
  const { topic } = route.params;
  const { title, sections } = t(`information.${topic}`, {
    returnObjects: true,
  });
  return (
    <Screen header={<TitleBar title={title} onBack={navigation.goBack} />}>
      <ScrollContent>
        {sections.map(({ heading, items }) => (
          <Section key={heading} title={heading}>
            <Panel>
              {items.map(item => (
                <View key={item.title} style={styles.item}>
                  <AppText variant="rowTitle">{item.title}</AppText>
                  <AppText variant="body" color="textBody">
                    {item.text}
                  </AppText>
                </View>
              ))}
            </Panel>
          </Section>
        ))}
        {topic === 'help' && <GlossarySection />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: 3, padding: layout.cardPadding },
});
