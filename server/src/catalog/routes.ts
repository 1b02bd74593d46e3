import type { Routes } from '../http/routes';

export const catalogRoutes: Routes = () => undefined;
