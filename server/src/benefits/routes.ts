import type { Routes } from '../http/routes';

export const benefitRoutes: Routes = () => undefined;
