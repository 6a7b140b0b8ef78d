import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidTimePicker } from './time-pickers';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<AndroidTimePicker time="19:00" {...handlers} />);
  const [dialogOptions] = openDialog.mock.lastCall;
  return { ...handlers, dialogOptions };
}

it('reports the confirmed time of day', () => {
  const { dialogOptions, onChange } = renderPicker();

  dialogOptions.onValueChange({}, new Date(2027, 0, 9, 8, 5));

  expect(onChange).toHaveBeenCalledWith('08:05');
});

it.each(['onValueChange', 'onDismiss', 'onError'])('closes after %s', (callbackName) => {
  const { dialogOptions, onClose } = renderPicker();

  dialogOptions[callbackName]();

  expect(onClose).toHaveBeenCalledTimes(1);
});
