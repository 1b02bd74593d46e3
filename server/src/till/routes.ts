import type { Routes } from '../http/routes';

export const tillRoutes: Routes = () => undefined;
