import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { Icon, type IconName } from '../../components/ui/icon';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

/** A page to read: an introduction and one card for each topic. */
export function TopicPage({
  title,
  introduction,
  topics,
}: {
  title: string;
  introduction: string;
  topics: readonly Topic[];
}): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <PageTitle title={title} />
      <Text color="secondaryText">{introduction}</Text>
      {topics.map((topic) => (
        <Card key={topic.title} style={styles.card}>
          <View style={styles.heading}>
            <Icon name={topic.icon} color="brand" />
            <Text role="heading" variant="subheading" style={styles.title}>
              {topic.title}
            </Text>
          </View>
          <Text color="secondaryText">{topic.text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
