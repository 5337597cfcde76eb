import { StyleSheet } from 'react-native';

import { SegmentedControl, type Option } from '@/components/ui';
import type { ViewName } from '@core/drawing';

const PICKER_WIDTH = 240;

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'threeQuarter', label: '3D' },
  { value: 'front', label: 'Front' },
  { value: 'side', label: 'Side' },
  { value: 'top', label: 'Top' },
];

export function ViewPicker(props: { value: ViewName; onChange: (viewName: ViewName) => void }) {
  return <SegmentedControl {...props} label="View" options={VIEW_OPTIONS} style={styles.picker} />;
}

const styles = StyleSheet.create({
  picker: { width: PICKER_WIDTH, maxWidth: '66%' },
});
