import type { Phone } from '../../e2e/support/Phone';

/** The last match is on top when a sheet repeats a button of its screen. */
export function pressButton(phone: Phone, name: RegExp | string) {
  return phone.getByRole('button', { name }).last().click();
}
