import type { ChartFace } from '@tonelle/engine/face-chart/face-chart';
import { clampValue } from '@tonelle/engine/math/scalar';
import { HAIR_STYLE_LABELS, type HairStyleId } from '@tonelle/engine/schemas/archetype';
import { useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { RADIUS, SCREEN_INSET, SPACE } from '../../constants/tokens';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { ChartBackdrop } from './chart-backdrop';
import { FaceChart } from './face-chart';

const TILE_WIDTH = 100;
const SELECTION_INSET = 4;
const MAX_FONT_SCALE = 1.5;

interface HairstyleCarouselProps {
  face: ChartFace;
  styleIds: readonly HairStyleId[];
  /** Makes the tiles a radio group; without it they are buttons. */
  selectedId?: HairStyleId;
  onSelect: (styleId: HairStyleId) => void;
}

/** A row of hairstyles on one face that scrolls to the screen's edges. Its parent must have the screen's inset. */
export function HairstyleCarousel({
  face,
  styleIds,
  selectedId,
  onSelect,
}: HairstyleCarouselProps): ReactNode {
  const styles = useStyles();
  const tileWidth = TILE_WIDTH * clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const isSelectable = selectedId !== undefined;
  const [initialIndex] = useState(isSelectable ? Math.max(styleIds.indexOf(selectedId) - 1, 0) : 0);
  return (
    <FlatList
      horizontal
      role={isSelectable ? 'radiogroup' : 'group'}
      aria-label="Hairstyles"
      data={styleIds}
      keyExtractor={(styleId) => styleId}
      getItemLayout={(_, index) => ({ index, length: tileWidth, offset: tileWidth * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: styleId }) => (
        <Touchable
          label={HAIR_STYLE_LABELS[styleId]}
          role={isSelectable ? 'radio' : 'button'}
          aria-checked={isSelectable ? styleId === selectedId : undefined}
          onPress={() => onSelect(styleId)}
          style={{ width: tileWidth }}
        >
          <View style={[styles.selection, styleId === selectedId && styles.selected]}>
            <View style={styles.picture}>
              <ChartBackdrop />
              <FaceChart face={{ ...face, hairStyle: styleId }} style={styles.chart} />
            </View>
          </View>
          <Text
            variant="caption"
            color={styleId === selectedId ? 'text' : 'secondaryText'}
            align="center"
            style={styles.label}
          >
            {HAIR_STYLE_LABELS[styleId]}
          </Text>
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_INSET },
  content: { paddingHorizontal: SCREEN_INSET - SELECTION_INSET },
  selection: {
    padding: SELECTION_INSET / 2,
    borderWidth: SELECTION_INSET / 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.lg,
  },
  selected: { borderColor: palette.brand },
  picture: { borderRadius: RADIUS.md, overflow: 'hidden' },
  chart: { width: '100%' },
  label: { paddingHorizontal: SPACE.xs, paddingTop: 2 },
}));
