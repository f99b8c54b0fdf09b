import { Center } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoImageOutline } from 'react-icons/io5';
import { useMediaUrl } from '../api/media';
import classes from './components.module.css';

/** A stored image that fills its parent. */
export function MediaImage({ mediaKey, alt }: { mediaKey: string; alt: string }): ReactNode {
  const { data: url = null } = useMediaUrl(mediaKey);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (url === null || url === failedUrl) {
    return (
      <Center h="100%" bg="var(--input)" c="var(--outline)">
        <IoImageOutline size={22} aria-hidden />
      </Center>
    );
  }
  return <img className={classes.cover} src={url} alt={alt} onError={() => setFailedUrl(url)} />;
}
