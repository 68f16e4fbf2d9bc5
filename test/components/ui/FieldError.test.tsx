import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { ColorSchemeContext } from '@/components/ui/theme';

test('an error is announced explicitly on iOS alone, which has no live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  render(
    <ColorSchemeContext value="light">
      <FieldError message="Enter a name" />
    </ColorSchemeContext>,
  );

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter a name']] : []);
});
