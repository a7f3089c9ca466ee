import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './types';

export const containerRef = createNavigationContainerRef<StackRoutes>();
