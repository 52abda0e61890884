import { AccessibilityInfo, Platform } from 'react-native';

import { toast } from './toast';

jest.mock('sonner-native', () => ({ toast: { error: jest.fn() } }));

it('announces a toast on iOS, and leaves it to the live region on Android', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  toast.error('Not saved', { description: 'Try again.' });

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Not saved. Try again.', { queue: true }]] : []);
});
