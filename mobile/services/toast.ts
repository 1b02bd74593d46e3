import Toast from 'react-native-toast-message';

export function showToast(text: string): void {
  Toast.show({ type: 'note', text1: text });
}
