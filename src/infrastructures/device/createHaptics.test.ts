import { nativeHaptics } from '../../../test/nativeModules/device';
import { createHaptics } from './createHaptics';

test('pulses in Android’s silent mode too', () => {
  createHaptics().triggerPulse();
  expect(nativeHaptics.trigger).toHaveBeenCalledWith(
    'impactLight',
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

test('a native failure does not interrupt the tap', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  nativeHaptics.trigger.mockImplementationOnce(() => {
    throw new Error('No vibrator');
  });
  expect(createHaptics().triggerPulse).not.toThrow();
});
