import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { TextSharing } from '../TextSharing';

export const nativeTextSharing: TextSharing = {
  async copyText(text: string): Promise<void> {
    Clipboard.setString(text);
  },

  async shareText(text: string): Promise<void> {
    await Share.open({ message: text, failOnCancel: false });
  },
};
