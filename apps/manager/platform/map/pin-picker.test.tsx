import { nativeMap, phone } from '@/test/native-maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PinPicker } from '.';

const SHOP = { lat: 51.5, lng: -0.12 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const touch = () => fireEvent(screen.getByLabelText(/^Map\. Drag/), 'touchStart');

function moveCamera(...latitudes) {
  for (const latitude of latitudes) {
    fireEvent(nativeMap(), 'cameraMove', { nativeEvent: { coordinates: { latitude, longitude: -0.12 } } });
  }
  act(() => jest.advanceTimersByTime(200));
}

test('opening the map places no pin', () => {
  const onChange = jest.fn();
  render(<PinPicker value={null} near={[SHOP]} onChange={onChange} />);
  moveCamera(51.5);
  expect(onChange).not.toHaveBeenCalled();
});

test('a drag gives one place, where it came to rest, and the map stays there', () => {
  const onChange = jest.fn();
  render(<PinPicker value={SHOP} onChange={onChange} />);
  touch();
  moveCamera(51.501, 51.502, 51.50312345);
  expect(onChange.mock.calls).toEqual([[{ lat: 51.503123, lng: -0.12 }]]);
  screen.rerender(<PinPicker value={onChange.mock.lastCall[0]} onChange={onChange} />);
  expect(phone.setCameraPosition).not.toHaveBeenCalled();
});

test('typed coordinates move the map, and are not overwritten by that move', () => {
  const onChange = jest.fn();
  render(<PinPicker value={SHOP} onChange={onChange} />);
  touch();
  screen.rerender(<PinPicker value={{ lat: 52, lng: -0.12 }} onChange={onChange} />);
  expect(phone.setCameraPosition.mock.lastCall[0].coordinates.latitude).toBeCloseTo(52);
  moveCamera(52.00001);
  expect(onChange).not.toHaveBeenCalled();
});
