import type { Routes } from '../http/routes';

export const lotteryRoutes: Routes = () => undefined;
