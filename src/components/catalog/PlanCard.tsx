import { memo } from 'react';

import { PictureCard, type BadgeProps } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { getDefaultParams, resolveParams, type PlanTemplate } from '@core/catalog';
import { formatSize } from '@core/units';

import { PlanPicture } from './PlanPicture';

const FREE_BADGE: BadgeProps = { label: 'Free', tone: 'success' };
const PRO_BADGE: BadgeProps = { label: 'Pro', tone: 'accent' };

interface PlanCardProps {
  template: PlanTemplate;
  onPress: (template: PlanTemplate) => void;
}

export const PlanCard = memo(function PlanCard({ template, onPress }: PlanCardProps) {
  const { unit } = useLengthDisplay();
  const { widthMm, heightMm, depthMm } = resolveParams(template, getDefaultParams(template, unit));
  return (
    <PictureCard
      title={template.name}
      subtitle={formatSize([widthMm, heightMm, depthMm], unit)}
      picture={<PlanPicture template={template} />}
      badges={[template.isFree ? FREE_BADGE : PRO_BADGE]}
      onPress={() => onPress(template)}
    />
  );
});
