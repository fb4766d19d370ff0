import { render, screen } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { memo } from 'react';
import { advanceTime, createPhone } from '../../../../test/support/renderApp';
import { Text } from '../../../ui/Text';
import { AppProviders } from '../../root/AppProviders';
import { useAgeText } from './useAgeText';

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => undefined };

const AgeText = memo(function AgeText({ timeSteadyMs }) {
  return <Text>{useAgeText(timeSteadyMs)}</Text>;
});

it('advances a value whose input changed in a memoised component', async () => {
  const { services } = createPhone();
  const createTree = (timeSteadyMs) => (
    <AppProviders services={services}>
      <NavigationContext value={FOCUSED_NAVIGATION}>
        <AgeText timeSteadyMs={timeSteadyMs} />
      </NavigationContext>
    </AppProviders>
  );
  render(createTree(null));
  screen.rerender(createTree(services.steadyClock.getSteadyMs()));

  await advanceTime(121_000);

  expect(screen.getByText('2 min ago')).toBeOnTheScreen();
});
