import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

export function useCloseScreenWhen(shouldClose: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);
}
