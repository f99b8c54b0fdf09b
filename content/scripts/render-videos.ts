import { stat } from 'node:fs/promises';
import path from 'node:path';
import { formatFileSize } from '@tonelle/engine/learn/format';
import { STARTER_CONTENT, STARTER_MEDIA_DIRECTORY } from '../src/starter-content';
import { encodeVideo } from './video/encode-video';
import { renderChapters } from './video/render-chapters';
import { createStoryboard } from './video/storyboards/create-storyboard';

const videos = STARTER_CONTENT.lessons.flatMap(({ id, videoKey }) =>
  videoKey === null ? [] : { id, videoKey },
);
const lessonIds = videos.map((video) => video.id);

const requestedIds = process.argv.slice(2);
const unknownId = requestedIds.find((id) => !lessonIds.includes(id));
if (unknownId !== undefined) {
  console.error(`Unknown lesson id "${unknownId}"; expected one of: ${lessonIds.join(', ')}`);
  process.exit(2);
}

for (const { id, videoKey } of videos) {
  if (requestedIds.length > 0 && !requestedIds.includes(id)) continue;
  const outputPath = path.join(STARTER_MEDIA_DIRECTORY, videoKey);
  await encodeVideo(renderChapters(createStoryboard(id)), outputPath);
  console.log(`${videoKey}: ${formatFileSize((await stat(outputPath)).size)}`);
}
