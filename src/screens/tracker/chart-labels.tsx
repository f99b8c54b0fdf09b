import { formatLocalDate } from '@tonelle/engine/dates/format';
import { addCalendarDays, type LocalDate } from '@tonelle/engine/dates/local-date';
import { clampValue } from '@tonelle/engine/math/scalar';
import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Text } from '../../components/ui/text';
import { createThemedStyles } from '../../components/ui/theme';
import { RADIUS, SPACE } from '../../constants/tokens';
import { FONTS, TEXT_STYLES } from '../../constants/typography';
import { CHART_MARGIN, type ChartLayout } from './chart-layout';

const LABEL_WIDTH = 120;

export interface ChartMarker {
  id: string;
  dayIndex: number;
  label: string;
}

interface ChartLabelsProps {
  layout: ChartLayout;
  width: number;
  startDate: LocalDate;
  dayCount: number;
  /** Newest first. */
  markers: readonly ChartMarker[];
}

/** Returns the markers whose label has room; the newer of two close markers keeps its label. */
function selectLabeledMarkers(
  markers: readonly ChartMarker[],
  getLeft: (dayIndex: number) => number,
): ChartMarker[] {
  const labeledMarkers: ChartMarker[] = [];
  for (const marker of markers) {
    const newerMarker = labeledMarkers.at(-1);
    if (!newerMarker || getLeft(newerMarker.dayIndex) - getLeft(marker.dayIndex) >= LABEL_WIDTH) {
      labeledMarkers.push(marker);
    }
  }
  return labeledMarkers;
}

/** The chart's text, at a fixed size to fit its margins. The chart's summary and the weekly table scale. */
export function ChartLabels({ layout, width, startDate, dayCount, markers }: ChartLabelsProps): ReactNode {
  const styles = useStyles();
  const middleDayIndex = Math.floor(dayCount / 2);
  const getLeft = (dayIndex: number): number =>
    clampValue(layout.getX(dayIndex) - LABEL_WIDTH / 2, CHART_MARGIN.left - SPACE.sm, width - LABEL_WIDTH);
  const renderTick = (text: string, position: TextStyle): ReactNode => (
    <Text
      key={text}
      variant="caption"
      color="secondaryText"
      allowFontScaling={false}
      style={[styles.tick, position]}
    >
      {text}
    </Text>
  );

  return (
    <>
      {layout.scoreTicks.map((score) =>
        renderTick(String(score), { left: 0, top: layout.getY(score) - TEXT_STYLES.caption.lineHeight / 2 }),
      )}
      {renderTick(formatLocalDate(startDate, 'short'), { left: CHART_MARGIN.left, bottom: 0 })}
      {renderTick(formatLocalDate(addCalendarDays(startDate, middleDayIndex), 'short'), {
        left: getLeft(middleDayIndex),
        bottom: 0,
        width: LABEL_WIDTH,
        textAlign: 'center',
      })}
      {renderTick('Today', { right: 0, bottom: 0 })}
      {selectLabeledMarkers(markers, getLeft).map(({ id, dayIndex, label }) => (
        <View key={id} style={[styles.marker, { left: getLeft(dayIndex) }]}>
          <Text
            variant="caption"
            color="brand"
            align="center"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.markerText}
          >
            {label}
          </Text>
        </View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tick: { position: 'absolute' },
  marker: {
    position: 'absolute',
    top: 0,
    width: LABEL_WIDTH,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.input,
  },
  markerText: { fontFamily: FONTS.sansBold },
}));
