import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDateField } from '../PhoneDateField';

jest.mock('@/components/ui/Button', () => {
  const { Button } = jest.requireActual('react-native');
  return { Button: (props: { label: string }) => <Button {...props} title={props.label} /> };
});
jest.mock('react-i18next', () => ({ useTranslation: () => ({ i18n: { language: 'en' } }) }));

const value = new Date(2030, 5, 1, 18, 30).getTime();
const picked = new Date(2030, 5, 2, 9, 0);
const event = { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } };

function show() {
  const onChange = jest.fn();
  render(
    <PhoneDateField
      label="Starts"
      earliest={value - 1}
      latest={2 * value}
      {...{ value, onChange }}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test('iOS picks the day and the time in place', () => {
  const onChange = show();
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props).toMatchObject({ mode: 'datetime', value: new Date(value) });
  fireEvent(screen.getByLabelText('Starts'), 'change', event);
  expect(onChange.mock.calls).toEqual([[picked.getTime()]]);
});

test.each([
  [/Jun/, 'date'],
  [/30/, 'time'],
])('on Android, %s opens the %s dialog', (name, mode) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange?.(event, picked));
  const onChange = show();
  fireEvent.press(screen.getByRole('button', { name: new RegExp(name, 'i') }));
  expect(open.mock.calls).toMatchObject([[{ mode, value: new Date(value) }]]);
  expect(onChange.mock.calls).toEqual([[picked.getTime()]]);
});
