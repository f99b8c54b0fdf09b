import type { ReactNode } from 'react';
import { TopicPage, type Topic } from './topic-page';

const CREDIT_TOPICS: readonly Topic[] = [
  {
    icon: 'book-outline',
    title: 'Lessons and looks',
    text: 'An artist’s lesson carries their name and role. Anything marked “Tonelle starter guide” was written by an AI model, as were the starter looks, tips, palettes and celebrity matches. No celebrity is connected with Tonelle.',
  },
  {
    icon: 'scan-outline',
    title: 'Face analysis',
    text: 'Faces are found and mapped with Google’s MediaPipe models (Apache 2.0). Face shapes draw on photos labeled by Pasupa, Sunhem and Loo (2018), and skin color on the International Skin Spectra Archive (Lu et al. 2025, CC BY 4.0).',
  },
  {
    icon: 'people-outline',
    title: 'Research photos',
    text: 'Measurements were calibrated on the Face Research Lab London Set (DeBruine and Jones 2017, CC BY 4.0). The illustrated faces take their proportions from averaged faces by DeBruine (2016, CC BY 4.0).',
  },
  {
    icon: 'sunny-outline',
    title: 'Sun and places',
    text: 'The UV index follows the TEMIS clear-sky formula by KNMI, with ozone averages from NASA’s OMPS, and was checked against measurements by ARPANSA. Cities come from GeoNames (CC BY 4.0).',
  },
  {
    icon: 'text-outline',
    title: 'Type and icons',
    text: 'Cormorant Garamond by Christian Thalmann and Inter by Rasmus Andersson (SIL Open Font License), and Ionicons (MIT).',
  },
];

export function CreditsScreen(): ReactNode {
  return (
    <TopicPage
      title="Credits"
      introduction="Tonelle is built on open research, data and software."
      topics={CREDIT_TOPICS}
    />
  );
}
