import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import type { RootStackParamList } from '@/constants/routes';

/** A store factory, for navigating from outside a screen: `runtime.getStore(createNavigationRef)`. */
export function createNavigationRef(): NavigationContainerRefWithCurrent<RootStackParamList> {
  return createNavigationContainerRef();
}
