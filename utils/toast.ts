import Toast from 'react-native-toast-message';

export function toast(text: string, more: { detail?: string; onPress?: () => void } = {}): void {
  Toast.show({ type: 'success', text1: text, text2: more.detail, onPress: more.onPress });
}

export function toastProblem(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: 6000 });
}
