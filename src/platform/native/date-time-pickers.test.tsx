import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './date-time-pickers';

const INITIAL_TIME = new Date(2027, 0, 1, 8);
const SELECTED_TIME = new Date(2027, 0, 1, 9);

function createPicker(onChange: (value: Date) => void = jest.fn()) {
  return (
    <AndroidDateTimePicker
      mode="time"
      label="Morning time"
      value={INITIAL_TIME}
      isDark={false}
      accentColor="#74634D"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  it('does not reopen the dialog on a re-render', () => {
    render(createPicker()).rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the selection to the latest onChange', () => {
    const onChange = jest.fn();
    render(createPicker()).rerender(createPicker(onChange));

    jest
      .mocked(DateTimePickerAndroid.open)
      .mock.lastCall?.[0].onValueChange?.(
        { nativeEvent: { timestamp: SELECTED_TIME.getTime(), utcOffset: 0 } },
        SELECTED_TIME,
      );

    expect(onChange).toHaveBeenCalledWith(SELECTED_TIME);
  });

  it('closes the dialog on unmount', () => {
    render(createPicker()).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
