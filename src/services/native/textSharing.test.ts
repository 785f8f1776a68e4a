import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import { nativeTextSharing } from './textSharing';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('copies text to the clipboard', async () => {
  await nativeTextSharing.copyText('K7PM4XQD');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7PM4XQD');
});

test('opens text in a share sheet that can be cancelled without an error', async () => {
  await nativeTextSharing.shareText('Join us');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Join us',
    failOnCancel: false,
  });
});

test('rejects when the share sheet fails', async () => {
  const error = new Error('No activity handles the intent');
  jest.mocked(Share.open).mockRejectedValueOnce(error);

  await expect(nativeTextSharing.shareText('Join us')).rejects.toBe(error);
});
