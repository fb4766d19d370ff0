import { router } from 'expo-router';

export function showSavedCode(id: string): void {
  router.push({ pathname: '/qr-maker', params: { id } });
}
