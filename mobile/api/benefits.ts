import { type Benefit, benefitSchema, type BenefitUse } from '@restaurant-coupon/core/contract/benefits';
import { request } from './client';
import { listOf, type Resource } from './resource';

export const benefitsResource: Resource<Benefit[]> = {
  name: 'benefits',
  schema: () => listOf(benefitSchema),
  personal: true,
};

/** Marks the benefit used if the change has a `usedAt`, and otherwise only chooses its dessert. */
export function changeBenefit(id: string, change: BenefitUse): Promise<Benefit> {
  const url = `/benefits/${encodeURIComponent(id)}`;
  const route = change.usedAt
    ? ({ method: 'POST', url: `${url}/use` } as const)
    : ({ method: 'PATCH', url } as const);
  return request({ ...route, body: change, personal: true }, benefitSchema);
}
