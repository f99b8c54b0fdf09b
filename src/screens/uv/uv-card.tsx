import type { UvReading } from '@tonelle/engine/schemas/uv';
import { formatUvIndex, getExposureLabel } from '@tonelle/engine/uv/spf-advice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { Card, PressableCard } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { useHasLargeText } from '../../components/ui/large-text';
import { SkeletonList } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { NARROW_SCREEN_WIDTH, SPACE } from '../../constants/tokens';
import { useCurrentMinute } from '../../state/clock';
import { usePreferences } from '../../state/member';
import { useUv, useUvLocation } from '../../state/uv';
import { computeCurveLayout } from './curve-layout';
import { UvCurve } from './uv-curve';
import {
  describeOutlook,
  describeProtection,
  FAILURE_MESSAGES,
  formatUpdateTime,
  getCurrentAdvice,
  getDayAdvice,
} from './uv-text';

const CARD_HEIGHT = 126;
const CURVE_HEIGHT = 64;

function ReadingCard({ reading }: { reading: UvReading }): ReactNode {
  const { city, timeFormat } = usePreferences();
  const now = useCurrentMinute();
  const curveWidth = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 80 : 120;
  const hasLargeText = useHasLargeText();
  const view = { reading, now, timeFormat };

  const advice = getCurrentAdvice(view);
  const indexText = `UV ${formatUvIndex(reading.current)} · ${getExposureLabel(reading.current)}`;
  const outlookText =
    (advice.advisesShade ? 'Seek shade. ' : '') + (describeOutlook(view) ?? describeProtection(view));
  const sourceText = `Clear-sky estimate${city ? ` for ${city.name}` : ''} · last updated ${formatUpdateTime(view)}`;

  return (
    <PressableCard
      label={[indexText, advice.label, outlookText, sourceText].join(', ')}
      onPress={() => router.push('/uv')}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="overline" color="brand">
            {indexText}
          </Text>
          <View style={styles.advice}>
            <Text variant="heading">{advice.label}</Text>
            {getDayAdvice(view).label !== advice.label && (
              <Text variant="small" color="secondaryText">
                for now
              </Text>
            )}
          </View>
          <Text variant="small">{outlookText}</Text>
        </View>
        {!hasLargeText && (
          <UvCurve layout={computeCurveLayout(reading.hourly, now, curveWidth, CURVE_HEIGHT)} />
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        {sourceText}
      </Text>
    </PressableCard>
  );
}

export function UvCard(): ReactNode {
  const { reading, failure, isRefreshing, onRefresh } = useUv();
  const { isLocationBlocked, selectDevicePosition } = useUvLocation();
  if (reading !== null) return <ReadingCard reading={reading} />;
  if (failure === null) return <SkeletonList label="Loading the UV index" heights={[CARD_HEIGHT]} />;

  const needsLocation = failure === 'no_permission';
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="subheading" style={styles.fill}>
          {needsLocation ? 'How strong is your sun?' : 'UV unavailable'}
        </Text>
        <Icon name={needsLocation ? 'sunny-outline' : 'partly-sunny-outline'} size={24} color="brand" />
      </View>
      <Text variant="small" color="secondaryText">
        {needsLocation && isLocationBlocked
          ? 'Location is off for Tonelle. Choose a city to see which SPF you need.'
          : FAILURE_MESSAGES[failure]}
      </Text>
      {failure !== 'no_session' && (
        <View style={styles.buttons}>
          {!needsLocation && (
            <Button {...buttonProps} label="Try again" isLoading={isRefreshing} onPress={onRefresh} />
          )}
          {needsLocation && !isLocationBlocked && (
            <Button {...buttonProps} label="Use my location" onPress={() => void selectDevicePosition()} />
          )}
          {failure !== 'no_response' && (
            <Button {...buttonProps} label="Choose a city" onPress={() => router.push('/uv/city')} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  advice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
  button: { flexGrow: 1 },
});
