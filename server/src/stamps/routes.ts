import type { Routes } from '../http/routes';

export const stampRoutes: Routes = () => undefined;
