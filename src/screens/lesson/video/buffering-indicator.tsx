import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../../components/ui/theme';

/** Android reports a moment of buffering at every seek, which would flash the spinner on each loop. */
const DELAY_MS = 600;

export function BufferingIndicator(): ReactNode {
  const { text } = usePalette();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isVisible && <ActivityIndicator aria-label="Loading the video" size="large" color={text} />;
}
