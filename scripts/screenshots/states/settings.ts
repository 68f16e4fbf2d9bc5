import type { ScreenState } from '../state';

const query = { sample: 'typical' } as const;

export const states: ScreenState[] = [
  { name: 'menu', route: '/settings', query },
  {
    name: 'menu-end',
    route: '/settings',
    query: { sample: 'edge-cases', weather: 'none' },
    steps: (page) => page.getByText('About Termbell').scrollIntoViewIfNeeded(),
  },
  { name: 'appearance', route: '/settings/appearance', query },
  { name: 'about', route: '/settings/about', query },
  {
    name: 'licences',
    route: '/settings/about',
    query,
    steps: (page) => page.getByRole('button', { name: 'Open-source licences' }).click(),
  },
];
