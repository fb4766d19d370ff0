import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  createPhone,
  getControl,
  pressControl,
  relaunchApp,
  renderApp,
  runAccessibilityAction,
} from '../../../test/support/renderApp';

// The preset's ScrollView has no native tag, which the grid's auto-scroll subscribes to.
beforeEach(() => ScrollView.prototype.getScrollableNode.mockReturnValue(1));

async function openEditor(settings = {}) {
  const phone = createPhone({ isPro: true });
  phone.services.settings.updateSettings(settings);
  return renderApp('/settings/layout', phone);
}

function getHomeTileNames() {
  return screen
    .getAllByRole('button', { name: /^(Strobe|Morse SOS|Steady), / })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

it('is locked for a deep link on the free tier, and opens after the purchase', async () => {
  await renderApp('/settings/layout');

  await pressControl('Buy Pro');
  await pressControl('Buy Pro · €4.99');

  expect(getControl('Strobe, position 1 of 12', 'radio')).toBeOnTheScreen();
});

it('shows a moved tile at its new index on Home after a restart', async () => {
  const phone = await openEditor();

  await pressControl('Morse SOS', 'radio');
  await pressControl('Earlier');
  await relaunchApp(phone);

  expect(getHomeTileNames()).toEqual(['Morse SOS', 'Strobe', 'Steady']);
});

it('moves a tile by a screen-reader action and announces it', async () => {
  const { hardware } = await openEditor();

  await runAccessibilityAction(getControl('Strobe', 'radio'), 'moveLater');

  expect(hardware.systemEvents).toContainEqual({
    type: 'announcement',
    text: 'Strobe is now at position 2 of 12.',
  });
});

it('removes a hidden tile from Home', async () => {
  await openEditor();

  await pressControl('Steady', 'radio');
  await pressControl('Hide from Home');
  await pressControl('Back');

  expect(getHomeTileNames()).toEqual(['Strobe', 'Morse SOS']);
});

it('shows a hidden tile again', async () => {
  const { services } = await openEditor({ hiddenTileIds: ['steady'] });

  await pressControl('Steady, position 3 of 12, Hidden', 'radio');
  await pressControl('Show on Home');

  expect(services.settings.store.getState().hiddenTileIds).toEqual([]);
});

it('does not hide a rescue tile', async () => {
  await openEditor();

  await pressControl('Strobe', 'radio');

  expect(getControl('Always on Home')).toBeDisabled();
});

it('opens a stored layout with unknown and missing ids', async () => {
  await openEditor({ homeLayout: ['radar', 'inbox'] });

  expect(getControl('Inbox, position 1 of 12', 'radio')).toBeOnTheScreen();
});

it('resets the order and the hidden tiles', async () => {
  await openEditor({ homeLayout: ['inbox'], hiddenTileIds: ['steady'] });

  await pressControl('Reset layout');
  await pressControl('Back');

  expect(getHomeTileNames()).toEqual(['Strobe', 'Morse SOS', 'Steady']);
});

it('undoes a reset', async () => {
  await openEditor({ homeLayout: ['inbox'] });
  await pressControl('Reset layout');

  await pressControl('Layout reset, Undo');

  expect(getControl('Inbox, position 1 of 12', 'radio')).toBeOnTheScreen();
});
