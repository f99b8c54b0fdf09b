import { countCalendarDays, DAYS_PER_WEEK } from '@tonelle/engine/dates/local-date';
import { getNextRescanDate, type Traits } from '@tonelle/engine/members/traits';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import silkChampagne from '../../../assets/art/silk-champagne.webp';
import { MediaCard } from '../../components/ui/media-card';
import { useToday } from '../../state/clock';
import { useProfile } from '../../state/member';

export function RescanPrompt({ traits }: { traits: Traits }): ReactNode {
  const today = useToday();
  const { rescanWeeks } = useProfile();
  if (today < getNextRescanDate(traits.scanDate, rescanWeeks)) return null;

  const weekCount = Math.floor(countCalendarDays(traits.scanDate, today) / DAYS_PER_WEEK);
  return (
    <MediaCard
      thumbnail={<Image source={silkChampagne} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      title="Time to rescan"
      detail={`Your last scan was ${weekCount} weeks ago`}
      onPress={() => router.push('/scan')}
    />
  );
}
