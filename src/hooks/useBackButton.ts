import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` and does not leave the screen. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const navigation = useNavigation();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
