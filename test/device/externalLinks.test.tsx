import { openURL } from 'expo-linking';

import { externalLinks } from '@/device/externalLinks';

import { describeOnAndroid, describeOnIos } from './platform';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const GREENWICH = { lat: 51.4779, lng: 0.0000001 };

describeOnIos(() => {
  test('opens directions in Apple Maps', async () => {
    expect(await externalLinks.openMaps(GREENWICH, 'Lab')).toBe('opened');
    expect(openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=51.477900,0.000000');
  });
});

describeOnAndroid(() => {
  test('opens a geo link with the label as text', async () => {
    expect(await externalLinks.openMaps(GREENWICH, 'R&D (2) #1')).toBe('opened');
    expect(openURL).toHaveBeenCalledWith('geo:0,0?q=51.477900,0.000000(R%26D%20%282%29%20%231)');
  });
});

test('reports that no maps app is installed', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found'));
  expect(await externalLinks.openMaps(GREENWICH, 'Lab')).toBe('unavailable');
});
