import { screen } from '@testing-library/react-native';

/** Returns the content of the one code that the rendered screen shows. */
export function getVisibleCodeContent(): string {
  let element = screen.getByTestId('qr-code');
  while (!element.props.code) element = element.parent!;
  return element.props.code.content;
}
