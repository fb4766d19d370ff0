import { screen } from '@testing-library/react-native';
import { applyChange, renderApp } from '../../../../test/support/renderApp';

it.each(['/light?mode=strobe', '/marquee', '/sounds'])(
  '%s stops advertising Pro when an incident opens',
  async (route) => {
    const { services } = await renderApp(route);
    expect(screen.queryAllByText('Pro')).not.toEqual([]);

    await applyChange(() => services.incident.openIncident());

    expect(screen.queryAllByText('Pro')).toEqual([]);
  },
);
