import { languages } from '@marketplace/contract';
import { screen, waitFor, within } from '@testing-library/react-native';
import { t } from 'i18next';
import { queryClient } from '@/lib/api';
import { renderApp } from '@/testing';
import { startDemoShop } from '@/testing/demoShop';
import { RootStack } from './RootStack';
import { Tabs } from './Tabs';

const { Tabs: _, ...stacked } = RootStack.config.screens;
const routes = Object.values({ ...Tabs.config.screens, ...stacked }).map(
  ({ linking }) => linking.path,
);

let shop: Awaited<ReturnType<typeof startDemoShop>>;

beforeAll(async () => {
  shop = await startDemoShop();
}, 600_000);

afterAll(() => shop.stop());

const hosts = (matches: (props: Record<string, unknown>, type: string) => unknown) =>
  screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && Boolean(matches(props, type)),
  );

/** A browser draws these, where a phone throws. */
const textOutsideText = () =>
  hosts((_, type) => type !== 'Text').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string' && child !== ''),
  );

const unnamedControls = () =>
  hosts(({ onClick }, type) => type === 'TextInput' || (type === 'View' && onClick))
    .filter((control) => {
      const { accessibilityLabel, 'aria-label': label, role } = control.props;
      const named =
        label ||
        accessibilityLabel ||
        within(control).queryAllByText(/\S/, { includeHiddenElements: true }).length > 0;
      return !named || (String(control.type) === 'View' && !role);
    })
    .map(({ props }) => props.className ?? props.style);

// The languages take turns, since each screen in all three would take three times as long.
test.each(routes.map((route, turn) => [route, languages[turn % languages.length]] as const))(
  '/%s renders the demo shop in %s, with a role and a name for each control',
  async (route, language) => {
    const visit = shop.visits.find((candidate) => candidate.route === route);
    if (!visit) throw new Error('The tour of the web build does not know this route.');
    await renderApp(visit.link, { ...visit, language });
    await waitFor(() => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryByRole('progressbar')).toBeNull();
      expect(screen.queryAllByRole('button').length).toBeGreaterThan(0);
    });

    expect(screen.queryByText(t('common.retry'))).toBeNull();
    expect(textOutsideText()).toEqual([]);
    expect(unnamedControls()).toEqual([]);
  },
);
