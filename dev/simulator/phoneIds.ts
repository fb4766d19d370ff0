export const PHONE_IDS = ['A', 'B', 'C'] as const;

export type PhoneId = (typeof PHONE_IDS)[number];

export const LINKS = [
  { id: 'AB', phoneIds: ['A', 'B'] },
  { id: 'BC', phoneIds: ['B', 'C'] },
  { id: 'AC', phoneIds: ['A', 'C'] },
] as const;

export type LinkId = (typeof LINKS)[number]['id'];

export const PHONE_PARAMETER = 'phone';

export function getOtherPhoneIds(phoneId: PhoneId): PhoneId[] {
  return PHONE_IDS.filter((otherId) => otherId !== phoneId);
}

/** Returns the path that opens `route` on one phone, for example `/inbox?phone=A`. */
export function getPhonePath(phoneId: PhoneId, route: string | URL = '/'): string {
  const url = new URL(route, 'http://localhost');
  url.searchParams.set(PHONE_PARAMETER, phoneId);
  return url.pathname + url.search + url.hash;
}
