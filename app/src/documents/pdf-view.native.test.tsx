import { fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { PdfView } from './pdf-view';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => {
  throw new Error('The native module is missing.');
});

test('without the native viewer, as in Expo Go, the file opens in another app', async () => {
  render(<PdfView title="Shipping label" copy={{ filename: 'label.pdf', uri: 'file:///label.pdf' }} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open in another app' }, { timeout: 20_000 }));
  expect(shareAsync).toHaveBeenCalledWith('file:///label.pdf', expect.anything());
});
