import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/icon';
import { RowDecoration } from '../../components/ui/large-text';
import { Tag } from '../../components/ui/tag';
import { Text } from '../../components/ui/text';
import type { Tone } from '../../components/ui/tones';
import { Touchable } from '../../components/ui/touchable';
import { SPACE } from '../../constants/tokens';

interface ResultRowProps {
  thumbnail: ReactNode;
  title: string;
  tag?: { label: string; tone: Tone };
  detail: string;
  onPress: () => void;
}

/** One finding of the scan in a `ListGroup`. It opens the screen that corrects it. */
export function ResultRow({ thumbnail, title, tag, detail, onPress }: ResultRowProps): ReactNode {
  return (
    <Touchable
      label={[title, tag?.label, detail].filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <RowDecoration>{thumbnail}</RowDecoration>
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="label">{title}</Text>
          {tag && <Tag {...tag} />}
        </View>
        <Text variant="small" color="secondaryText">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
