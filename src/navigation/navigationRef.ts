import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootStackParamList} from './types';

/** Navigates from outside a screen, as for a deep link or a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
