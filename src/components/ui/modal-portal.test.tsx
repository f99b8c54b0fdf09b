import { render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { ModalHost, ModalPortal } from './modal-portal';

function createPage(isOpen: boolean) {
  return (
    <ModalHost>
      <Text>Page</Text>
      <ModalPortal isOpen={isOpen}>{isOpen && <Text>Sheet</Text>}</ModalPortal>
    </ModalHost>
  );
}

it('exposes only the open portal to screen readers', () => {
  render(createPage(true));

  expect(screen.getByText(/Page|Sheet/)).toHaveTextContent('Sheet');
});

it('exposes the page again after closing', () => {
  render(createPage(true)).rerender(createPage(false));

  expect(screen.getByText('Page')).toBeOnTheScreen();
});

it('dismisses the keyboard on opening', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(createPage(false)).rerender(createPage(true));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
