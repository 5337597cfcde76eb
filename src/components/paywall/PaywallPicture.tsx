import { StyleSheet, View } from 'react-native';

import { PlanPicture } from '@/components/catalog/PlanPicture';
import { ProjectPicture } from '@/components/project';
import type { AccessRequest } from '@core/access';
import { planTemplates } from '@core/catalog';
import { spacing } from '@core/theme';
import type { PlanCategory } from '@core/types';

const SHOWN_CATEGORIES: PlanCategory[] = ['drawerUnit', 'wardrobe', 'cabinet'];

/** The maker's own project if it led here, or else three Pro plans around the requested one. */
export function PaywallPicture({ request }: { request: AccessRequest }) {
  if ('content' in request && request.content.items.length > 0) {
    return <ProjectPicture content={request.content} />;
  }
  const requestedName = request.kind === 'usePlan' ? request.name : null;
  const requested = planTemplates.find(({ name }) => name === requestedName);
  const others = planTemplates.filter((template) => !template.isFree && template !== requested);
  const [left, center, right] = SHOWN_CATEGORIES.map((shownCategory) =>
    others.find(({ category }) => category === shownCategory),
  );
  const featured = requested ?? center;
  return (
    <View style={styles.row}>
      <View style={styles.side}>{left && <PlanPicture template={left} />}</View>
      <View style={styles.center}>{featured && <PlanPicture template={featured} />}</View>
      <View style={styles.side}>{right && <PlanPicture template={right} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: spacing.md },
  center: { flex: 4, height: '100%' },
  side: { flex: 3, height: '65%' },
});
