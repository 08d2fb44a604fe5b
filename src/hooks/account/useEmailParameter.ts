import { useLocalSearchParams } from 'expo-router';

/** Returns the address that the user typed on the previous sign-in screen. */
export function useEmailParameter(): string {
  const { email } = useLocalSearchParams();
  return typeof email === 'string' ? email : '';
}
