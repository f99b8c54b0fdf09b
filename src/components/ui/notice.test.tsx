import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { advanceTime } from '../../testing/render-app';
import { Notice } from './notice';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

/** Renders a notice on the first screen of a stack, and returns a function that updates its props. */
async function renderNotice(initialProps: ComponentProps<typeof Notice>) {
  const useProps = create(() => initialProps);
  const NoticeScreen = () => <Notice {...useProps()} />;
  renderRouter({ _layout: () => <Stack />, index: NoticeScreen, other: () => null });
  await advanceTime(0);
  return useProps.setState;
}

beforeEach(() => announce.mockClear());

it('announces its title and message on appearing', async () => {
  await renderNotice({ title: 'Notifications are off', message: 'Reminders show on Today.' });

  expect(announce.mock.calls).toEqual([['Notifications are off. Reminders show on Today.']]);
});

it('announces a changed message', async () => {
  const updateProps = await renderNotice({ message: 'Saved on this phone.' });

  act(() => updateProps({ message: 'Sending now…' }));

  expect(announce).toHaveBeenLastCalledWith('Sending now…');
});

it('does not announce a change while its screen is not focused', async () => {
  const updateProps = await renderNotice({ message: 'Saved on this phone.' });
  act(() => router.push('/other'));

  act(() => updateProps({ message: 'Sending now…' }));

  expect(announce.mock.calls).toEqual([['Saved on this phone.']]);
});

it('does not announce when isStatic is true', async () => {
  await renderNotice({ message: 'Set it with powder.', isStatic: true });

  expect(announce).not.toHaveBeenCalled();
});
