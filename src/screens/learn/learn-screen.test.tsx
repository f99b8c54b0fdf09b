import { fireEvent, screen } from '@testing-library/react-native';
import { STARTER_LESSONS } from '@tonelle/content/lessons/index';
import { createCompletedProgress, createStepProgress } from '@tonelle/engine/learn/progress';
import { createTestLesson } from '@tonelle/engine/learn/testing/lesson-fixtures';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { enableMediaSigning } from '../../testing/media-signing';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import { createTestDevice, startTestMember, type TestDeviceOptions } from '../../testing/test-device';

function createDevice(options: TestDeviceOptions = {}) {
  return createTestDevice({ scan: {}, content: { lessons: STARTER_LESSONS }, ...options });
}

async function searchLibrary(query: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  fireEvent.changeText(screen.getByLabelText('Search lessons and articles'), query);
  await advanceTime(100);
}

function listLessonTitles() {
  return screen
    .queryAllByRole('button', { name: /, (Epic|Massage|Article)/ })
    .map((card) => String(card.props.accessibilityLabel).replace(/, (Epic|Massage|Article).*/, ''));
}

describe('Learn tab', () => {
  it('shows "Start your scan" in place of the path before a scan', async () => {
    await renderApp(createDevice({ scan: undefined }), '/learn');

    expect(screen.getByRole('button', { name: 'Start your scan' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Epic/ })).toBeNull();
  });

  it('lists massages before a scan', async () => {
    await renderApp(createDevice({ scan: undefined }), '/learn');

    await pressControl('radio', 'Massage');

    expect(listLessonTitles()).toContain('Morning de-puff');
  });

  it('features the best match with its reason', async () => {
    await renderApp(createDevice({ profile: { goals: ['occasion_makeup'] } }), '/learn');

    expect(
      screen.getByRole('button', {
        name: 'Next on your path: A lip that lasts dinner, 10 min · Beginner · Suits Soft Autumn',
      }),
    ).toBeOnTheScreen();
  });

  it('features an unfinished Epic before the best match', async () => {
    const device = createDevice();
    device.api.putRecord('lessonProgress', 'jewel-halo-eye', createStepProgress(undefined, 2, new Date()));

    await renderApp(device, '/learn');

    expect(
      screen.getByRole('button', { name: /^Continue: A jewel-toned halo eye.*2 of 6 steps done/ }),
    ).toBeOnTheScreen();
  });

  it('shows the completed state when every Epic is completed', async () => {
    const device = createDevice({ content: { lessons: [createTestLesson()] } });
    device.api.putRecord('lessonProgress', 'lesson', createCompletedProgress(new Date()));

    await renderApp(device, '/learn');

    expect(screen.getByText('You’ve completed every Epic')).toBeOnTheScreen();
  });

  it('suggests no article that is written for another skin type', async () => {
    await renderApp(
      createDevice({ scan: { skinType: 'oily' }, profile: { goals: ['hydration', 'even_tone'] } }),
      '/learn',
    );

    expect(listLessonTitles().slice(1, 3)).toEqual(['Rested eyes', 'How much to apply']);
  });

  it('filters Epics by level', async () => {
    await renderApp(createDevice(), '/learn');
    await pressControl('radio', 'Epics');

    await pressControl('radio', 'Advanced');

    expect(listLessonTitles().sort()).toEqual([
      'A bronze smoky eye',
      'A jewel-toned halo eye',
      'Floating graphic liner',
      'Mask by zone',
      'Sculpt with shadow and light',
    ]);
  });

  it('finds a lesson by a loosely typed query', async () => {
    await renderApp(createDevice(), '/learn');

    await searchLibrary('  GUASHA ');

    expect(listLessonTitles()).toEqual(['Gua sha, stroke by stroke']);
  });

  it('finds anti-aging lessons for an adult', async () => {
    await renderApp(createDevice(), '/learn');

    await searchLibrary('retinol');

    expect(listLessonTitles()).toEqual(['Your first retinol night', 'Mature skin']);
  });

  it('finds no anti-aging lesson for a teenager', async () => {
    await renderApp(createDevice({ profile: { ageBand: '13-17' } }), '/learn');

    await searchLibrary('retinol');

    expect(screen.getByText('Nothing matches yet')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 2,000 lessons', async () => {
    const lessons = Array.from({ length: 2000 }, (_, index) => createTestLesson({ id: `lesson-${index}` }));
    await renderApp(createDevice({ content: { lessons } }), '/learn');

    await pressControl('radio', 'Epics');

    expect(listLessonTitles().length).toBeGreaterThan(0);
    expect(listLessonTitles().length).toBeLessThan(30);
  });
});

describe('Downloads screen', () => {
  /** Downloads a video of 39 bytes, then opens the screen with the lesson changed by `overrides`. */
  async function openDownloads(overrides: Partial<Lesson> = {}) {
    const lessons = [createTestLesson({ title: 'Blush', videoKey: 'videos/blush.mp4', ...overrides })];
    const device = createDevice({ content: { lessons } });
    enableMediaSigning(device.api);
    const { member, session } = await startTestMember(device);
    void member.downloads.startDownload('lesson', 'videos/blush.mp4');
    await advanceTime(100);
    session.stop();
    await renderApp(device, '/downloads');
  }

  it('shows the size of a download', async () => {
    await openDownloads();

    expect(screen.getByRole('button', { name: 'Blush, 1 KB · Plays offline' })).toBeOnTheScreen();
  });

  it('removes a download after confirmation', async () => {
    await openDownloads();
    fireEvent.press(screen.getByRole('button', { name: 'Remove download of Blush' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

    expect(await screen.findByText('Take a lesson with you')).toBeOnTheScreen();
  });

  it('offers the newer video after an editor replaced it', async () => {
    await openDownloads({ videoKey: 'uploads/replacement.mp4' });

    expect(screen.getByText('There is a newer video to download')).toBeOnTheScreen();
  });

  it('offers to free the space of a lesson that left the library', async () => {
    await openDownloads({ id: 'another-lesson' });

    expect(screen.getByRole('button', { name: 'Free up 1 KB' })).toBeOnTheScreen();
  });
});
