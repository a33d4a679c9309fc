import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import Toast from 'react-native-toast-message';
import { Button, Calendar, Dialog, PillStrip, Sheet, Stepper, TimeField } from '../src/components';
import { Layer } from '../src/components/atoms/Overlay/Layer';
import { i18n } from '../src/services/i18n';
import { createFormat } from '../src/utils/format';
import { renderScreen } from './render';

const press = (label) => fireEvent.press(screen.getByLabelText(label));

afterEach(() => jest.useRealTimers());

test('a busy button ignores presses', () => {
  const onPress = jest.fn();
  renderScreen(<Button busy label="Book" onPress={onPress} />);
  press('Book');
  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper stops at its limits', () => {
  const onChange = jest.fn();
  renderScreen(<Stepper label="Party" value={20} max={20} onChange={onChange} />);
  press('Increase Party');
  press('Decrease Party');
  expect(onChange.mock.calls).toEqual([[19]]);
});

test('pills that allow several choices add and remove them', () => {
  const onChange = jest.fn();
  const options = ['Hall', 'Bar'].map((label) => ({ value: label, label }));
  renderScreen(<PillStrip multiple options={options} value={['Hall']} onChange={onChange} />);
  press('Bar');
  press('Hall');
  expect(onChange.mock.calls).toEqual([[['Hall', 'Bar']], [[]]]);
});

test('a calendar crosses the new year, and offers no day outside its limits', () => {
  const onChange = jest.fn();
  renderScreen(
    <Calendar value="2029-12-31" min="2029-12-30" max="2030-01-11" onChange={onChange} />,
  );
  ['Sat 29 Dec', 'Next month', 'Sat 12 Jan', 'Fri 11 Jan'].forEach(press);
  expect(onChange.mock.calls).toEqual([['2030-01-11']]);
});

test('a time is picked by hour and minute, and changes only when done', () => {
  const onChange = jest.fn();
  renderScreen(<TimeField label="From" value="18:00" onChange={onChange} />);
  press('From, 18:00');
  fireEvent.press(screen.getByText('21'));
  fireEvent.press(screen.getByText('45'));
  press('Done');
  expect(onChange.mock.calls).toEqual([['21:45']]);
});

test('a dialog shows while a sheet is open', () => {
  renderScreen(
    <>
      <Sheet title="Set an alert" />
      <Dialog title="A seat just opened" />
    </>,
  );
  expect(screen.getByText('A seat just opened')).toBeOnTheScreen();
});

test('a toast shows in the topmost window, and moves as windows close until its time is up', () => {
  function Windows() {
    const [open, setOpen] = useState(2);
    return (
      <>
        <Sheet visible={open > 0} title="Set an alert" onClose={() => setOpen(0)} />
        <Dialog
          visible={open > 1}
          title="A seat just opened"
          actions={<Button label="Not now" onPress={() => setOpen(1)} />}
        />
      </>
    );
  }
  const toastsByWindow = () =>
    screen
      .UNSAFE_queryAllByType(Layer)
      .map((layer) => within(layer).queryAllByText('Saved').length);
  jest.useFakeTimers();
  renderScreen(<Windows />);

  act(() => Toast.show({ text1: 'Saved' }));
  expect(toastsByWindow()).toEqual([0, 1]);
  press('Not now');
  expect(toastsByWindow()).toEqual([1]);
  act(() => jest.advanceTimersByTime(3000));
  press('Close');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test.each([
  ['en', 'Sat 12 Jan · 00:30 · Bar · 1 person', '₩180,000'],
  ['ko', '1월 12일 (토) · 00:30 · 바 · 1명', '180,000원'],
])('a seat and a price are written in %s, in Korea time', (language, seat, price) => {
  const format = createFormat(i18n.getFixedT(language), language);
  expect(format.seat({ start: '2030-01-11T15:30:00Z', tableType: 'bar', partySize: 1 })).toBe(seat);
  expect(format.won(180_000)).toBe(price);
});
