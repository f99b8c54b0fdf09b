import type { ReactNode } from 'react';
import { TopicPage, type Topic } from './topic-page';

const PRIVACY_TOPICS: readonly Topic[] = [
  {
    icon: 'camera-outline',
    title: 'Your photos',
    text: 'Each photo is checked on your phone first, and one that fails there is never sent. The others go to Tonelle’s own server, which removes their location and camera details, measures them and keeps them in your account. They are not used to identify you or to train a model.',
  },
  {
    icon: 'document-text-outline',
    title: 'What else we keep',
    text: 'Your email address, your Apple or Google account ID if you use one, your answers, face measurements, results, scores, routine, lesson progress, favorites and settings. A copy stays on this phone so that Tonelle works offline.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Who can see it',
    text: 'Other members and our editors can’t see your photos or scores. The people who run Tonelle’s server can reach its storage. There are no ads and no analytics. Your address goes through a mail server so that we can send your sign-in code.',
  },
  {
    icon: 'location-outline',
    title: 'Your location',
    text: 'It is rounded to about the size of a town before it leaves your phone, used to work out the UV index, and not stored on the server. If you choose a city, that city is saved with your settings.',
  },
  {
    icon: 'open-outline',
    title: 'Product links',
    text: 'A product link opens another website, which has its own privacy rules. We send it nothing from your profile.',
  },
  {
    icon: 'trash-outline',
    title: 'Taking it with you, or deleting it',
    text: 'Export gives you your records and photos in one file. Deleting your account removes your records at once and your photos right after. Backups are gone within 30 days.',
  },
  {
    icon: 'medkit-outline',
    title: 'Not medical advice',
    text: 'Results and scores are cosmetic estimates from a photo, not a diagnosis. If anything about your skin worries you, see a dermatologist.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <TopicPage title="Privacy" introduction="What we keep, and who can see it." topics={PRIVACY_TOPICS} />
  );
}
