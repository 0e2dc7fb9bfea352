import { picker } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

/** Chooses 'YYYY-MM-DD' or 'HH:mm' in the date or time field with this label. */
export async function pick(label, value) {
  fireEvent.press(await screen.findByLabelText(label));
  act(() => picker.onChange({ type: 'set' }, parseISO(value.includes(':') ? `2001-01-10T${value}` : value)));
  if (Platform.OS === 'ios') fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
}
