import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FontScaleLimit, Text } from './text';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

it('leaves scaling to the system below the limit', () => {
  setFontScale(1.2);

  render(<Text variant="heading">Title</Text>);

  expect(screen.getByText('Title')).toHaveProp('allowFontScaling', true);
  expect(screen.getByText('Title')).toHaveStyle({ fontSize: 27, lineHeight: 32 });
});

it('limits lineHeight together with fontSize', () => {
  setFontScale(2);

  render(<Text variant="heading">Title</Text>);

  expect(screen.getByText('Title')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('Title')).toHaveStyle({ fontSize: 40.5, lineHeight: 48 });
});

it('applies a lower limit inside FontScaleLimit', () => {
  setFontScale(2);

  render(
    <FontScaleLimit>
      <Text>Continue</Text>
    </FontScaleLimit>,
  );

  expect(screen.getByText('Continue')).toHaveStyle({ fontSize: 21 });
});

it('does not scale when allowFontScaling is false', () => {
  setFontScale(3);

  render(<Text allowFontScaling={false}>May 1</Text>);

  expect(screen.getByText('May 1')).toHaveStyle({ fontSize: 15 });
});
