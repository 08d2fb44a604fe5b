import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTING_READERS = {
  screenReader: () => AccessibilityInfo.isScreenReaderEnabled(),
  reduceMotion: () => AccessibilityInfo.isReduceMotionEnabled(),
};

/** Returns whether the system setting `name` is on. False until the system has answered. */
export function useAccessibilitySetting(name: keyof typeof SETTING_READERS): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    SETTING_READERS[name]().then(setIsEnabled, console.warn);
    const subscription = AccessibilityInfo.addEventListener(`${name}Changed`, setIsEnabled);
    return () => subscription.remove();
  }, [name]);

  return isEnabled;
}
