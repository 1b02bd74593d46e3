import type { Routes } from '../http/routes';

export const banquetRoutes: Routes = () => undefined;
