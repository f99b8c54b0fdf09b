import { formatTime } from '@tonelle/engine/dates/format';
import { convertUnitsInText } from '@tonelle/engine/members/units';
import { findSunscreen } from '@tonelle/engine/routine/product-ranking';
import { toLocationClockTime } from '@tonelle/engine/uv/hourly-curve';
import { isReadingFresh } from '@tonelle/engine/uv/reading-cache';
import { formatUvIndex, getExposureLabel } from '@tonelle/engine/uv/spf-advice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader, SectionTitle } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Notice } from '../../components/ui/notice';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { SkeletonList } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import { useCurrentMinute } from '../../state/clock';
import { useContent } from '../../state/content';
import { usePreferences } from '../../state/member';
import { useRoutineMember } from '../../state/routine';
import { useUv, useUvLocation } from '../../state/uv';
import { ProductCard } from '../shared/product-card';
import { SIGN_IN_ACTION } from '../shared/sign-in-action';
import { AdviceCard } from './advice-card';
import { HourlyChart } from './hourly-chart';
import { ReapplyControls } from './reapply-controls';
import { FAILURE_MESSAGES, formatUpdateTime, getDayAdvice, type ReadingView } from './uv-text';

function openCitySearch(): void {
  router.push('/uv/city');
}

function IndexSummary({ view }: { view: ReadingView }): ReactNode {
  const { reading, now } = view;
  const locationName = usePreferences().city?.name ?? 'Your area';
  const isOtherTimeZone = toLocationClockTime(reading.hourly, now) !== formatTime(now, '24h');
  return (
    <View accessible>
      <Text variant="overline" color="brand" align="center">
        {locationName} · {isReadingFresh(reading, now) ? 'Now' : 'Earlier'}
      </Text>
      <Text variant="display" align="center" style={styles.index}>
        {formatUvIndex(reading.current)}
      </Text>
      <Text variant="subheading" align="center">
        {getExposureLabel(reading.current)} UV
      </Text>
      <Text variant="small" color="secondaryText" align="center">
        Clear-sky estimate · last updated {formatUpdateTime(view)}
      </Text>
      {isOtherTimeZone && (
        <Text variant="small" color="secondaryText" align="center">
          Sun hours are in the local time there
        </Text>
      )}
    </View>
  );
}

function SunscreenPick({ minSpf }: { minSpf: number }): ReactNode {
  const member = useRoutineMember();
  const { products } = useContent();
  const { units } = usePreferences();
  const sunscreen = member && findSunscreen(products, member, minSpf);
  if (!sunscreen) return null;
  return (
    <>
      <SectionTitle title="A sunscreen for you" />
      <ProductCard product={sunscreen} detail={convertUnitsInText('About 1.25 ml covers your face', units)} />
    </>
  );
}

function LocationRequest(): ReactNode {
  const { isLocationBlocked, selectDevicePosition } = useUvLocation();
  const cityAction = { label: 'Choose a city', onPress: openCitySearch };
  const positionAction = {
    label: isLocationBlocked ? 'Allow location in Settings' : 'Use my location',
    onPress: () => void selectDevicePosition(),
  };
  return (
    <EmptyState
      art="skincare"
      title="How strong is your sun?"
      message={FAILURE_MESSAGES.no_permission}
      action={isLocationBlocked ? cityAction : positionAction}
      secondaryAction={isLocationBlocked ? positionAction : cityAction}
    />
  );
}

function UvContent(): ReactNode {
  const { reading, failure, lastAppliedAt, isRefreshing, onRefresh, recordApplication } = useUv();
  const { timeFormat } = usePreferences();
  const member = useRoutineMember();
  const now = useCurrentMinute();

  if (reading === null) {
    if (failure === null) return <SkeletonList label="Loading the UV index" heights={[150, 210, 150, 68]} />;
    if (failure === 'no_permission') return <LocationRequest />;
    return (
      <EmptyState
        icon="partly-sunny-outline"
        title="UV unavailable"
        message={FAILURE_MESSAGES[failure]}
        action={
          failure === 'no_session'
            ? SIGN_IN_ACTION
            : { label: 'Try again', onPress: onRefresh, isLoading: isRefreshing }
        }
        secondaryAction={
          failure === 'no_position' ? { label: 'Choose a city', onPress: openCitySearch } : undefined
        }
      />
    );
  }

  const view = { reading, now, timeFormat };
  return (
    <Reveal style={styles.sections}>
      <IndexSummary view={view} />
      {failure !== null && !isReadingFresh(reading, now) && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="We can’t update this right now, so it’s your last saved reading."
          action={failure === 'no_session' ? SIGN_IN_ACTION : { label: 'Try again', onPress: onRefresh }}
        />
      )}
      {failure === 'no_position' && (
        <Notice
          icon="location-outline"
          message="We couldn’t find where you are, so this is for your last known area."
          action={{ label: 'Choose a city', onPress: openCitySearch }}
        />
      )}
      <HourlyChart view={view} />
      <AdviceCard view={view} skinType={member?.skinType} />
      <ReapplyControls
        view={view}
        lastAppliedAt={lastAppliedAt === null ? null : new Date(lastAppliedAt)}
        onApply={recordApplication}
      />
      <SunscreenPick minSpf={getDayAdvice(view).minSpf} />
    </Reveal>
  );
}

export function UvScreen(): ReactNode {
  const locationButton = (
    <IconButton icon="location-outline" label="Change location" onPress={openCitySearch} />
  );
  return (
    <Screen header={<NavigationHeader title="Sun today" action={locationButton} />}>
      <UvContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.md },
  index: { fontSize: 88, lineHeight: 92 },
});
