import {authRoutes} from './authRoutes';
import type {FakeRoute} from './defineRoute';
import {documentRoutes} from './documentRoutes';
import {uploadRoutes} from './uploadRoutes';
import {workspaceRoutes} from './workspaceRoutes';

/** The first match wins, so a literal path goes before a template that also matches it. */
export const routes: FakeRoute[] = [
  ...authRoutes,
  ...workspaceRoutes,
  ...uploadRoutes,
  ...documentRoutes,
];
