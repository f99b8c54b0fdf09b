import { fireEvent, screen } from '@testing-library/react-native';
import { STARTER_PRODUCTS } from '@tonelle/content/products/index';
import { createStepProgress } from '@tonelle/engine/learn/progress';
import { createTestLesson } from '@tonelle/engine/learn/testing/lesson-fixtures';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { DEFAULT_PREFERENCES } from '@tonelle/engine/schemas/profile';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import type { FakeVideoProps } from '../../testing/fake-video';
import { enableMediaSigning } from '../../testing/media-signing';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import { createTestDevice } from '../../testing/test-device';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** An editor's lesson: one 12-minute video with an introduction before its first chapter. */
const LESSON = createTestLesson({
  title: 'Studio blush',
  videoKey: 'uploads/studio.mp4',
  steps: [
    { title: 'Prepare', text: 'Use 2.5 ml.', startSeconds: 20, durationSeconds: 30 },
    { title: 'Apply', text: 'Text', startSeconds: 200, durationSeconds: 45 },
    { title: 'Blend', text: 'Text', startSeconds: 500, durationSeconds: 60 },
  ],
});

async function openLesson(overrides: Partial<Lesson> = {}, device = createTestDevice()) {
  device.api.content = { ...device.api.content, lessons: [{ ...LESSON, ...overrides }] };
  enableMediaSigning(device.api);
  await renderApp(device, '/lesson/lesson');
  await advanceTime(100);
  return device;
}

function getVideoProps() {
  return screen.getByTestId('video').props as FakeVideoProps;
}

function fireVideoEvent(name: string, payload?: object) {
  fireEvent(screen.getByTestId('video'), name, payload);
}

function loadVideo() {
  fireVideoEvent('load', { duration: 720, naturalSize: { width: 1920, height: 1080 } });
}

async function startPlayer(overrides?: Partial<Lesson>) {
  const device = await openLesson(overrides);
  await pressControl('button', /^Start/);
  loadVideo();
  return device;
}

async function reportPositions(...positions: number[]) {
  for (const currentTime of positions) fireVideoEvent('progress', { currentTime });
  await advanceTime(0);
}

describe('lesson page', () => {
  it('credits the author by name and role', async () => {
    await openLesson({ authorName: 'Test Author', authorRole: 'Makeup artist' });

    expect(screen.getByText('By Test Author · Makeup artist')).toBeOnTheScreen();
  });

  it('shows amounts in the member’s units', async () => {
    const device = createTestDevice();
    device.api.putRecord('preferences', SINGLETON_ID, { ...DEFAULT_PREFERENCES, units: 'imperial' });

    await openLesson({ kind: 'article' }, device);

    expect(screen.getByText('Use 1/2 tsp.')).toBeOnTheScreen();
  });

  it('refuses a teenager’s deep link to an anti-aging lesson', async () => {
    await openLesson({ isAntiAging: true }, createTestDevice({ profile: { ageBand: '13-17' } }));

    expect(screen.getByText('This lesson isn’t available')).toBeOnTheScreen();
  });

  it('links no anti-aging product for a teenager', async () => {
    const device = createTestDevice({
      profile: { ageBand: '13-17' },
      content: { products: STARTER_PRODUCTS },
    });

    await openLesson({ productIds: ['retinol-serum', 'lip-balm'] }, device);

    expect(screen.getByRole('link')).toHaveAccessibleName(/balm/i);
  });

  it('plays the downloaded file in place of the stream', async () => {
    await openLesson();
    await pressControl('button', 'Download Studio blush');

    await pressControl('button', 'Start lesson');

    expect(getVideoProps().source).toEqual({ uri: expect.stringMatching(/^file:.*studio\.mp4$/) });
  });
});

describe('Epic player', () => {
  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await startPlayer();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('plays the introduction once and then loops the first chapter', async () => {
    await startPlayer();

    await reportPositions(5, 199, 199.8, 199.9);

    expect(jest.mocked(getVideoProps().commands.seek).mock.calls).toEqual([[20]]);
  });

  it('resumes at the saved step’s chapter', async () => {
    const device = createTestDevice();
    device.api.putRecord('lessonProgress', 'lesson', createStepProgress(undefined, 2, new Date()));
    await openLesson({}, device);

    loadVideo();

    expect(getVideoProps().commands.seek).toHaveBeenLastCalledWith(500);
  });

  it('follows playback into the next step when repeat is off', async () => {
    await startPlayer();
    fireEvent.press(screen.getByRole('switch', { name: 'Repeat this step' }));

    await reportPositions(199.9, 200.1);

    expect(screen.getByRole('heading', { name: 'Apply' })).toBeOnTheScreen();
    expect(getVideoProps().commands.seek).not.toHaveBeenCalled();
  });

  it('stays on a selected step while the player reports earlier positions', async () => {
    await startPlayer();
    fireEvent.press(screen.getByRole('switch', { name: 'Repeat this step' }));
    await pressControl('button', 'Go to step 3: Blend');

    await reportPositions(42, 499.98);

    expect(screen.getByRole('heading', { name: 'Blend' })).toBeOnTheScreen();
  });

  it('follows a seek made with the full-screen controls', async () => {
    await startPlayer();
    fireVideoEvent('fullscreenPlayerDidPresent');

    await reportPositions(1, 610);

    expect(screen.getByRole('heading', { name: 'Blend' })).toBeOnTheScreen();
  });

  it('seeks by ten seconds for a screen reader', async () => {
    await startPlayer();
    await reportPositions(30);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getVideoProps().commands.seek).toHaveBeenLastCalledWith(40);
  });

  it('restarts the last chapter when the video ends', async () => {
    await startPlayer();
    await pressControl('button', 'Go to step 3: Blend');

    fireVideoEvent('end');

    expect(jest.mocked(getVideoProps().commands.seek).mock.calls).toEqual([[500], [500]]);
    expect(getVideoProps().commands.resume).toHaveBeenCalled();
  });

  it.each([
    [200, false],
    [1000, true],
  ])('after buffering for %d ms shows a spinner: %s', async (durationMs, isExpected) => {
    await startPlayer();

    fireVideoEvent('buffer', { isBuffering: true });
    await advanceTime(durationMs);

    expect(screen.queryByLabelText('Loading the video') !== null).toBe(isExpected);
  });

  it('advances through the steps after the video fails', async () => {
    await startPlayer();
    fireVideoEvent('error');

    await pressControl('button', 'Next step');

    expect(screen.getByText('The video can’t play right now')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Apply' })).toBeOnTheScreen();
  });

  it('returns to the current chapter when a failed video is retried', async () => {
    await startPlayer();
    fireVideoEvent('error');
    await pressControl('button', 'Next step');

    await pressControl('button', 'Try again');
    loadVideo();

    expect(getVideoProps().commands.seek).toHaveBeenLastCalledWith(200);
  });
});

describe('massage player', () => {
  it('says when to skip massage even when the editor gave no caution', async () => {
    await openLesson({ kind: 'massage' });

    expect(screen.getByText(/broken, inflamed.*recent injections/)).toBeOnTheScreen();
  });

  it('advances with a haptic when a step’s time is up', async () => {
    await startPlayer({ kind: 'massage' });
    jest.mocked(impactAsync).mockClear();

    await advanceTime(30_000);

    expect(screen.getByRole('heading', { name: 'Apply' })).toBeOnTheScreen();
    expect(jest.mocked(impactAsync).mock.calls).toEqual([[ImpactFeedbackStyle.Heavy]]);
  });

  it('names the step that comes next', async () => {
    await startPlayer({ kind: 'massage' });

    expect(screen.getByText('Up next: Apply')).toBeOnTheScreen();
  });

  it('holds the timer and the video while paused', async () => {
    await startPlayer({ kind: 'massage' });
    await advanceTime(10_000);

    await pressControl('button', 'Pause');
    await advanceTime(60_000);

    expect(screen.getByRole('timer', { name: '0:20 left in this step' })).toBeOnTheScreen();
    expect(getVideoProps().paused).toBe(true);
  });

  it('shows the correct time after an interval without timer events', async () => {
    await startPlayer({ kind: 'massage' });

    jest.setSystemTime(Date.now() + 100_000);
    await advanceTime(250);

    expect(screen.getByRole('timer', { name: '0:35 left in this step' })).toBeOnTheScreen();
    expect(getVideoProps().commands.seek).toHaveBeenLastCalledWith(500);
  });

  it('syncs the completion after the last step', async () => {
    const { api } = await startPlayer({ kind: 'massage' });

    await advanceTime(135_000);
    await advanceTime(5000);

    expect(api.findRecord('lessonProgress', 'lesson')).toMatchObject({ completedAt: expect.any(String) });
  });
});
