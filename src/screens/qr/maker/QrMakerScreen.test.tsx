import { screen } from '@testing-library/react-native';
import { getVisibleCodeContent } from '../../../../test/support/qrCodes';
import {
  createPhone,
  getControl,
  pressControl,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';

const DENSE_TEXT = '救'.repeat(400);

async function renderMaker() {
  const phone = createPhone({ isPro: true });
  await renderApp('/qr', phone);
  await pressControl('Make your own code');
  return phone;
}

async function saveText(text) {
  await typeText('Text', text);
  await pressControl('Save and show');
}

it('is locked on the free tier', async () => {
  await renderApp('/qr-maker');

  expect(getControl('Buy Pro')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text')).toBeNull();
});

describe('typing', () => {
  it('counts code points', async () => {
    await renderMaker();

    await typeText('Text', '🆘 hut');

    expect(screen.getByText('5/500')).toBeOnTheScreen();
  });

  it('draws no code', async () => {
    await renderMaker();

    await typeText('Text', '🆘 hut');

    expect(screen.queryByTestId('qr-code')).toBeNull();
  });

  it('names the excess above the limit', async () => {
    await renderMaker();

    await typeText('Text', 'x'.repeat(502));

    expect(screen.getByText('2 characters too long. The limit is 500.')).toBeOnTheScreen();
  });

  it('survives Back when the user keeps editing', async () => {
    await renderMaker();
    await typeText('Text', 'Route');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Route')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    await renderMaker();
    await typeText('Text', 'Route');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('No code is showing')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('shows the plain code at maximum brightness', async () => {
    const { device } = await renderMaker();

    await saveText('Route: hut\nridge');

    expect(getVisibleCodeContent()).toBe('Route: hut\nridge');
    expect(device.getState().brightness).toBe('maximum');
  });

  it('adds the code to the list', async () => {
    await renderMaker();
    await saveText('Route');

    await pressControl('Done');

    expect(getControl('Route')).toBeOnTheScreen();
  });

  it('refuses blank text', async () => {
    await renderMaker();

    await saveText('  ');

    expect(screen.getByText('Type something first.')).toBeOnTheScreen();
  });

  it('keeps the text when the write fails', async () => {
    const { device } = await renderMaker();
    device.setState({ isDiskFull: true });

    await saveText('Route');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Route')).toBeOnTheScreen();
  });
});

describe('a dense text', () => {
  it('is shown in numbered parts', async () => {
    await renderMaker();

    await saveText(DENSE_TEXT);

    expect(getVisibleCodeContent()).toMatch(/^1\/5 救+$/);
  });

  it('can be shown as one code', async () => {
    await renderMaker();
    await saveText(DENSE_TEXT);

    await pressControl('One code', 'radio');

    expect(getVisibleCodeContent()).toBe(DENSE_TEXT);
  });
});

it('restores a deleted code on Undo', async () => {
  await renderMaker();
  await saveText('Route');
  await pressControl('Delete code');
  expect(screen.getByText('No saved codes yet')).toBeOnTheScreen();

  await pressControl('Code deleted');

  expect(getControl('Route')).toBeOnTheScreen();
});
