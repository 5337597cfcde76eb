import memoize from 'lodash/memoize';

import { DesignPicture } from '@/components/drawing';
import type { PlanTemplate } from '@core/catalog';
import { createPlanProject, generateDesign } from '@core/project';

const getDefaultDesign = memoize((template: PlanTemplate) =>
  generateDesign(createPlanProject(template, { itemId: template.id, unit: 'mm' })),
);

/** A plan at its default size. It fills its parent. */
export function PlanPicture({ template }: { template: PlanTemplate }) {
  return <DesignPicture design={getDefaultDesign(template)} fronts="ajar" />;
}
